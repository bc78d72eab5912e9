import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import {clampNumber} from '@utils/number';

import {Box} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';
import {PressableBox} from '../PressableBox/PressableBox';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

/** The width that the five labels need at 100% text, in Spanish. */
const LABELS_WIDTH = 320;

interface TabBarProps {
  tabs: {label: string; icon: IconName; isActive: boolean; onPress(): void}[];
}

export function TabBar({tabs}: TabBarProps) {
  const {bottom, left, right} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const maxFontScale = clampNumber(width / LABELS_WIDTH, 1, COMPACT_TEXT_MAX_SCALE);

  return (
    <Row
      role="tablist"
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="divider"
      style={{paddingBottom: bottom, paddingLeft: left, paddingRight: right}}>
      {tabs.map(({label, icon, isActive, onPress}) => (
        <PressableBox
          key={icon}
          role="tab"
          aria-label={label}
          aria-selected={isActive}
          onPress={onPress}
          flexGrow={1}
          flexShrink={1}
          gap="xxs"
          minHeight={sizes.tabBar}
          alignItems="center"
          justifyContent="center">
          <Box
            width={sizes.tabIndicator.width}
            height={sizes.tabIndicator.height}
            alignItems="center"
            justifyContent="center"
            borderRadius="tile"
            overflow="hidden"
            backgroundColor={isActive ? 'primary' : 'transparent'}>
            <Icon name={icon} color={isActive ? 'onPrimary' : 'textSecondary'} size={22} />
          </Box>
          <Text
            variant="micro"
            color={isActive ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}>
            {label}
          </Text>
        </PressableBox>
      ))}
    </Row>
  );
}
