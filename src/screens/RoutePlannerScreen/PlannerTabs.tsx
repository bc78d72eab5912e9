import {useTranslation} from 'react-i18next';

import {Box, Icon, PressableBox, Row, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import type {PlannerTab} from './useRoutePlannerScreen';

const TABS = [
  {tab: 'steps', icon: 'format-list-bulleted'},
  {tab: 'preview', icon: 'play-circle-filled'},
] as const;

export function PlannerTabs({
  activeTab,
  onSelect,
}: {
  activeTab: PlannerTab;
  onSelect(tab: PlannerTab): void;
}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Row role="tablist" paddingHorizontal="lg" borderBottomWidth={1} borderColor="divider">
      {TABS.map(({tab, icon}) => {
        const isActive = tab === activeTab;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <PressableBox
            key={tab}
            role="tab"
            aria-label={t(`planner.tab.${tab}`)}
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            flex={1}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="sm"
            minHeight={sizes.touchTarget}>
            {!isLargeText && <Icon name={icon} color={color} size={20} />}
            <Text
              variant="itemTitle"
              color={color}
              flexShrink={1}
              maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
              {t(`planner.tab.${tab}`)}
            </Text>
            {isActive && (
              <Box
                position="absolute"
                bottom={-1}
                left="14%"
                right="14%"
                height={3}
                borderRadius="pill"
                backgroundColor="primary"
              />
            )}
          </PressableBox>
        );
      })}
    </Row>
  );
}
