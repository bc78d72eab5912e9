import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import {Box} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';
import {PressableBox} from '../PressableBox/PressableBox';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface TabBarProps {
  tabs: {label: string; icon: IconName; isActive: boolean; onPress(): void}[];
}

export function TabBar({tabs}: TabBarProps) {
  const {bottom, left, right} = useSafeAreaInsets();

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
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {label}
          </Text>
        </PressableBox>
      ))}
    </Row>
  );
}
