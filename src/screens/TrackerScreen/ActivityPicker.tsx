import {useTranslation} from 'react-i18next';

import {Box, Icon, PressableBox, Row, Text, TitleBlock} from '@components';
import {FREE_TRACK_LIMIT} from '@domain/Entitlement/featureLocks';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {activityStyles} from '@theme/activityStyles';
import {ACTIVITIES, type Activity} from '@types';

interface ActivityPickerProps {
  activity: Activity;
  usedFreeTrackCount: number;
  onChange(activity: Activity): void;
}

export function ActivityPicker({activity, usedFreeTrackCount, onChange}: ActivityPickerProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const quotaText =
    usedFreeTrackCount < FREE_TRACK_LIMIT
      ? t('tracker.freeTracks', {used: usedFreeTrackCount, limit: FREE_TRACK_LIMIT})
      : t('tracker.freeLimitReached', {limit: FREE_TRACK_LIMIT});

  return (
    <>
      <Row>
        <TitleBlock
          title={t('tracker.title')}
          subtitle={usedFreeTrackCount > 0 ? quotaText : undefined}
        />
      </Row>
      <Box role="radiogroup" flexDirection="row" flexWrap="wrap" gap="sm">
        {ACTIVITIES.map(option => {
          const isSelected = option === activity;
          const color = isSelected ? 'primary' : 'textSecondary';
          const label = t(`tracker.activities.${option}`);
          return (
            <PressableBox
              key={option}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              flexGrow={1}
              flexBasis={isLargeText ? '40%' : 0}
              gap="xs"
              alignItems="center"
              paddingVertical="md"
              borderRadius="control"
              borderWidth={1.5}
              borderColor={isSelected ? 'primary' : 'background'}
              backgroundColor={isSelected ? 'primaryContainer' : 'background'}>
              <Icon name={activityStyles[option].icon} color={color} size={28} />
              <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </PressableBox>
          );
        })}
      </Box>
    </>
  );
}
