import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Box, Card, IconButton, Text} from '@components';
import type {IndexedRoute} from '@domain/Navigation/navigationTypes';
import {describeStep} from '@domain/Routing/stepText';
import {useFormatter} from '@hooks/useFormatter';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import {joinDetails} from '@utils/text';

import {ManeuverTile} from './ManeuverTile';
import type {Playback} from './usePreviewPlayback';

interface StepCardProps {
  indexedRoute: IndexedRoute;
  onBack(): void;
}

export function StepCard({
  indexedRoute: {route},
  stepIndex,
  onBack,
}: StepCardProps & {stepIndex: number}) {
  const {t} = useTranslation();
  const {formatDistance, language} = useFormatter();
  const step = route.steps[stepIndex];

  return (
    <Card isFloating flexDirection="row" alignItems="center" paddingVertical="sm" paddingRight="lg">
      <IconButton icon="arrow-back" label={t('planner.backToRoute')} onPress={onBack} />
      <ManeuverTile step={step} isFilled />
      <Box flex={1} marginLeft="md">
        <Text variant="itemTitle" numberOfLines={3} maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {describeStep(step, language).sentence}
        </Text>
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {joinDetails(
            t('planner.stepOf', {stepNumber: stepIndex + 1, stepCount: route.steps.length}),
            step.distanceM > 0 && formatDistance(step.distanceM),
          )}
        </Text>
      </Box>
    </Card>
  );
}

/** The step that the preview's marker is on. */
export function PreviewStepCard({playback, ...props}: StepCardProps & {playback: Playback}) {
  const stepIndex = useStore(playback, ({offsetM}) =>
    props.indexedRoute.stepOffsetsM.findLastIndex(stepOffsetM => stepOffsetM <= offsetM),
  );
  return <StepCard stepIndex={stepIndex} {...props} />;
}
