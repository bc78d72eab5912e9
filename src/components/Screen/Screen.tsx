import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '@theme/metrics';

import {Box} from '../Box/Box';
import {IconButton} from '../IconButton/IconButton';
import {Row} from '../Row/Row';
import {TitleBlock} from '../TitleBlock/TitleBlock';

interface ScreenProps extends PropsWithChildren {
  /** Omit it for a screen that draws its own header. */
  title?: string;
  subtitle?: string;
  /** Shows a Back button. Without it the title is large, as on a tab. */
  onBack?(): void;
  headerAccessory?: ReactNode;
}

/** Background, header, keyboard avoidance and the top and side safe areas. */
export function Screen({title, subtitle, onBack, headerAccessory, children}: ScreenProps) {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <Box flex={1} backgroundColor="background">
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
        {title !== undefined && (
          <Row
            gap="xs"
            minHeight={sizes.listRow}
            paddingVertical="xs"
            paddingLeft={onBack ? 'xs' : 'lg'}
            paddingRight="md">
            {onBack && (
              <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />
            )}
            <TitleBlock title={title} subtitle={subtitle} variant={onBack ? 'title' : 'display'} />
            {headerAccessory}
          </Row>
        )}
        {children}
      </KeyboardAvoidingView>
    </Box>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
