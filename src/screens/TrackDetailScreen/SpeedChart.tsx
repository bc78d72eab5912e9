import {Fragment, useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import Svg, {Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText} from 'react-native-svg';

import {Box} from '@components';
import {getEnclosingTicks, getTicksFromZero} from '@domain/Track/axisTicks';
import type {TrackAnalysis} from '@domain/Track/trackAnalysis';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {TEXT_MAX_SCALE, typography} from '@theme/typography';
import {clampNumber} from '@utils/number';

import {SectionHeading} from './SectionHeading';

/** At a font scale of 1. The whole chart, apart from its width, grows with the labels. */
const LAYOUT = {height: 108, left: 26, top: 8, bottom: 84, baselineOffset: 4, halfLabelWidth: 24};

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
  const isLargeText = useIsLargeText();
  const {colors} = useAppTheme();
  const {formatNumber, formatSpeed, unitSystem} = useFormatter();
  const gradientId = useId();
  const scale = clampNumber(useWindowDimensions().fontScale, 1, TEXT_MAX_SCALE);
  const [layoutWidth, setLayoutWidth] = useState(0);
  const width = layoutWidth / scale;

  const {speedProfile, topSpeedMps} = analysis;
  const speedsMps = speedProfile.map(sample => sample.speedMps);
  const [minSpeedMps, maxSpeedMps] = [Math.min(...speedsMps), Math.max(...speedsMps)];
  const speedScale = 3600 / unitSystem.longUnitM;
  const speedTicks = getEnclosingTicks(minSpeedMps * speedScale, maxSpeedMps * speedScale);
  const speedSpan = speedTicks[speedTicks.length - 1] - speedTicks[0];
  const distanceTicks = getTicksFromZero(distanceM / unitSystem.longUnitM);
  const labelledDistances = isLargeText ? [0, ...distanceTicks.slice(-1)] : distanceTicks;
  const fractionDigits = Math.max(0, Math.ceil(-Math.log10(distanceTicks[1])));

  const getX = (offsetM: number) => LAYOUT.left + ((width - LAYOUT.left) * offsetM) / distanceM;
  const getY = (speed: number) =>
    LAYOUT.bottom - ((LAYOUT.bottom - LAYOUT.top) * (speed - speedTicks[0])) / speedSpan;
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
        onLayout={event => setLayoutWidth(event.nativeEvent.layout.width)}>
        <Svg width={layoutWidth} height={LAYOUT.height * scale}>
          <G transform={`scale(${scale})`}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.success} stopOpacity={0.28} />
                <Stop offset="1" stopColor={colors.success} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            {speedTicks.map(speed => (
              <Fragment key={speed}>
                <Line
                  x1={LAYOUT.left}
                  x2={width}
                  y1={getY(speed)}
                  y2={getY(speed)}
                  stroke={colors.divider}
                />
                <SvgText x={0} y={getY(speed) + LAYOUT.baselineOffset} {...labelProps}>
                  {formatNumber(speed)}
                </SvgText>
              </Fragment>
            ))}
            {labelledDistances.map(distance => {
              const x = getX(distance * unitSystem.longUnitM);
              return (
                <SvgText
                  key={distance}
                  x={x}
                  y={LAYOUT.height - LAYOUT.baselineOffset}
                  textAnchor={x > width - LAYOUT.halfLabelWidth ? 'end' : 'middle'}
                  {...labelProps}>
                  {distance === 0
                    ? '0'
                    : `${formatNumber(distance, fractionDigits)} ${unitSystem.longUnit}`}
                </SvgText>
              );
            })}
            <Path d={`${linePath}V${LAYOUT.bottom}H${LAYOUT.left}Z`} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.success}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      </Box>
    </Box>
  );
}
