import {useTranslation} from 'react-i18next';

import {Card} from '@components';
import {selectHeadingDeg} from '@domain/Navigation/guidanceDisplay';
import type {NavSession} from '@domain/Navigation/navigationTypes';
import {useHeading} from '@hooks/useHeading';
import {useIsForeground} from '@hooks/useIsForeground';
import {sizes} from '@theme/metrics';
import {getCompassPoint} from '@utils/compassPoint';
import {normalizeDegrees} from '@utils/geo';

import {GuidanceText} from './GuidanceText';

export function HeadingGauge({session}: {session: NavSession}) {
  const {t} = useTranslation();
  const headingDeg = selectHeadingDeg(session, useHeading(useIsForeground()).headingDeg);
  if (headingDeg === null) {
    return null;
  }
  const compassPoint = getCompassPoint(headingDeg);
  const degrees = normalizeDegrees(Math.round(headingDeg));

  return (
    <Card
      isFloating
      accessible
      role="img"
      aria-label={t('navigation.heading', {
        direction: t(`routing.direction.${compassPoint}`),
        degrees,
      })}
      width={sizes.button}
      minHeight={64}
      alignItems="center"
      justifyContent="center">
      <GuidanceText variant="section">{t(`navigation.compassPoint.${compassPoint}`)}</GuidanceText>
      <GuidanceText variant="micro" color="textSecondary">{`${degrees}°`}</GuidanceText>
    </Card>
  );
}
