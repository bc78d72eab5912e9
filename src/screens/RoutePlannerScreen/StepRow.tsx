import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, Text} from '@components';
import {describeStep} from '@domain/Routing/stepText';
import {useFormatter} from '@hooks/useFormatter';
import type {Step} from '@types';
import {joinDetails} from '@utils/text';

import {ManeuverTile} from './ManeuverTile';

interface StepRowProps {
  step: Step;
  isSelected: boolean;
  onSelect(step: Step): void;
}

export const StepRow = memo(({step, isSelected, onSelect}: StepRowProps) => {
  const {t} = useTranslation();
  const {formatDistance, language} = useFormatter();
  const {action, road, sentence} = describeStep(step, language);
  const toll = step.toll && t('planner.stepToll');
  const distance = step.distanceM > 0 && formatDistance(step.distanceM);

  return (
    <ListRow
      aria-label={joinDetails(sentence, toll, distance)}
      accessibilityHint={t('planner.showStepHint')}
      title={action}
      subtitle={joinDetails(road, toll)}
      leading={<ManeuverTile step={step} isFilled={isSelected} />}
      trailing={
        distance && (
          <Text variant="label" color="textSecondary">
            {distance}
          </Text>
        )
      }
      paddingHorizontal="lg"
      onPress={() => onSelect(step)}
    />
  );
});
