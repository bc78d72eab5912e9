import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsLargeText} from '@hooks/useIsLargeText';
import {radii, spacing} from '@theme/metrics';

import {Box} from '../Box/Box';
import {ScreenFooter} from '../Screen/ScreenFooter';
import {SheetPanel} from '../Sheet/SheetPanel';
import {Landscape, LANDSCAPE_HEIGHT} from './Landscape';

/** A shorter window needs the space for the content. */
const MIN_SCENERY_WINDOW_HEIGHT = 760;

interface HeroScreenProps extends PropsWithChildren {
  /** Centred in the sky. */
  hero: ReactNode;
  /** Fixed at the bottom. With large text it would fill the screen, so it scrolls instead. */
  footer?: ReactNode;
}

/** A full screen with the Andes landscape above its content. */
export function HeroScreen({hero, footer, children}: HeroScreenProps) {
  const {top, left, right} = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasScenery = useWindowDimensions().height >= MIN_SCENERY_WINDOW_HEIGHT && !isLargeText;
  const paddingBottom = (hasScenery ? LANDSCAPE_HEIGHT : radii.sheet) + spacing.md;
  const sideInsets = {marginLeft: left, marginRight: right};

  const actions = (
    <ScreenFooter backgroundColor="background" borderTopWidth={0}>
      <Box gap="xs" style={sideInsets}>
        {footer}
      </Box>
    </ScreenFooter>
  );

  return (
    <Box flex={1} backgroundColor="background">
      <StatusBar barStyle="light-content" />
      <Box height={top} backgroundColor="sky" />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Box
          flexGrow={1}
          alignItems="center"
          justifyContent="center"
          padding="lg"
          backgroundColor="sky"
          style={{paddingBottom}}>
          {hasScenery && <Landscape />}
          {hero}
        </Box>
        <SheetPanel
          backgroundColor="background"
          padding="lg"
          paddingBottom="sm"
          style={styles.panel}>
          <Box gap="md" style={sideInsets}>
            {children}
          </Box>
        </SheetPanel>
        {isLargeText && actions}
      </ScrollView>
      {!isLargeText && actions}
    </Box>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  panel: {marginTop: -radii.sheet},
});
