import {useTranslation} from 'react-i18next';

import {Chip, Row, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useSettings} from '@hooks/useSettings';
import {AVOID_OPTIONS, type AvoidOption} from '@types';

export function AvoidChips() {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {
    settings: {avoid},
    updateSettings,
  } = useSettings();

  function toggleOption(option: AvoidOption): void {
    updateSettings({
      avoid: avoid.includes(option) ? avoid.filter(other => other !== option) : [...avoid, option],
    });
  }

  return (
    <Row
      role="group"
      aria-label={t('planner.avoid.label')}
      flexWrap="wrap"
      columnGap="sm"
      paddingHorizontal="lg">
      <Text
        variant="detail"
        color="textSecondary"
        flexGrow={1}
        width={isLargeText ? '100%' : undefined}>
        {t('planner.avoid.label')}
      </Text>
      {AVOID_OPTIONS.map(option => (
        <Chip
          key={option}
          label={t(`planner.avoid.${option}`)}
          isSelected={avoid.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </Row>
  );
}
