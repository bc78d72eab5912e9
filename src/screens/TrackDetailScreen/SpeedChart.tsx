import {Fragment, useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Defs, Line, LinearGradient, Path, Stop, Text as SvgText} from 'react-native-svg';

import {Box} from '@components';
import {getEnclosingTicks, getTicksFromZero} from '@domain/Track/axisTicks';
import type {TrackAnalysis} from '@domain/Track/trackAnalysis';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatter} from '@hooks/useFormatter';
import {typography} from '@theme/typography';

import {SectionHeading} from './SectionHeading';

const CHART_HEIGHT = 108;
const PLOT = {left: 26, top: 8, bottom: 84};
const HALF_LABEL_WIDTH = 24;

/** A smooth curve through the midpoints between `vertices`, from the first to the last. */
function createCurvePath(vertices: {x: number; y: number}[]): string {
  const curves = vertices.map(({x, y}, index) => {
    const next = vertices[index + 1] ?? {x, y};
    return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return `M${vertices[0].x} ${vertices[0].y}${curves.join('')}`;
}

export function SpeedChart({analysis, distanceM}: {analysis: TrackAnalysis; distanceM: number}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatNumber, formatSpeed, unitSystem} = useFormatter();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const {speedProfile, topSpeedMps} = analysis;
  const speedsMps = speedProfile.map(sample => sample.speedMps);
  const [minSpeedMps, maxSpeedMps] = [Math.min(...speedsMps), Math.max(...speedsMps)];
  const speedScale = 3600 / unitSystem.longUnitM;
  const speedTicks = getEnclosingTicks(minSpeedMps * speedScale, maxSpeedMps * speedScale);
  const speedSpan = speedTicks[speedTicks.length - 1] - speedTicks[0];
  const distanceTicks = getTicksFromZero(distanceM / unitSystem.longUnitM);
  const fractionDigits = Math.max(0, Math.ceil(-Math.log10(distanceTicks[1])));

  const getX = (offsetM: number) => PLOT.left + ((width - PLOT.left) * offsetM) / distanceM;
  const getY = (speed: number) =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * (speed - speedTicks[0])) / speedSpan;
  const linePath = createCurvePath(
    [
      {offsetM: 0, speedMps: speedsMps[0]},
      ...speedProfile,
      {offsetM: distanceM, speedMps: speedsMps[speedsMps.length - 1]},
    ].map(({offsetM, speedMps}) => ({x: getX(offsetM), y: getY(speedMps * speedScale)})),
  );
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: typography.detail.fontFamily,
    fontSize: typography.micro.fontSize,
  };

  return (
    <Box>
      <SectionHeading
        title={t('tracker.stats.speed')}
        detail={t('tracker.detail.topSpeed', {speed: formatSpeed(topSpeedMps, 1)})}
      />
      <Box
        accessible
        role="img"
        aria-label={t('tracker.detail.chartLabel', {
          minimum: formatSpeed(minSpeedMps, 1),
          maximum: formatSpeed(maxSpeedMps, 1),
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.success} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.success} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {speedTicks.map(speed => (
            <Fragment key={speed}>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={getY(speed)}
                y2={getY(speed)}
                stroke={colors.divider}
              />
              <SvgText x={0} y={getY(speed) + 4} {...labelProps}>
                {formatNumber(speed)}
              </SvgText>
            </Fragment>
          ))}
          {distanceTicks.map(distance => {
            const x = getX(distance * unitSystem.longUnitM);
            return (
              <SvgText
                key={distance}
                x={x}
                y={CHART_HEIGHT - 4}
                textAnchor={x > width - HALF_LABEL_WIDTH ? 'end' : 'middle'}
                {...labelProps}>
                {distance === 0
                  ? '0'
                  : `${formatNumber(distance, fractionDigits)} ${unitSystem.longUnit}`}
              </SvgText>
            );
          })}
          <Path d={`${linePath}V${PLOT.bottom}H${PLOT.left}Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.success}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
      </Box>
    </Box>
  );
}
