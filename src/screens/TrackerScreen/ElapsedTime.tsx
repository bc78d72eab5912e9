import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Box, Row, Text} from '@components';
import {getElapsedMs, type RecordingHeader} from '@domain/Track/recording';
import {useFormatter} from '@hooks/useFormatter';
import {useIsForeground} from '@hooks/useIsForeground';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const TICK_INTERVAL_MS = 250;
// The font's digits are proportional; fixed cells keep the timer from shifting.
const DIGIT_WIDTH = 34;
const COLON_WIDTH = 14;

function getElapsedS(header: RecordingHeader): number {
  return Math.floor(getElapsedMs(header, Date.now()) / 1000);
}

export function ElapsedTime({header}: {header: RecordingHeader}) {
  const {t} = useTranslation();
  const isTicking = useIsForeground() && header.state === 'recording';
  const [elapsedS, setElapsedS] = useState(() => getElapsedS(header));
  const text = useFormatter().formatStopwatch(elapsedS);

  useFocusEffect(
    useCallback(() => {
      const updateElapsed = () => setElapsedS(getElapsedS(header));
      updateElapsed();
      if (!isTicking) {
        return;
      }
      const timer = setInterval(updateElapsed, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [header, isTicking]),
  );

  return (
    <Box accessible role="timer" aria-label={`${t('tracker.stats.elapsed')} ${text}`}>
      <Row>
        {[...text].map((character, index) => (
          <Box
            key={index}
            width={character === ':' ? COLON_WIDTH : DIGIT_WIDTH}
            alignItems="center">
            <Text variant="metricLarge" maxFontSizeMultiplier={1}>
              {character}
            </Text>
          </Box>
        ))}
      </Row>
      <Text variant="detail" color="textSecondary">
        {t('tracker.stats.elapsed')}
      </Text>
    </Box>
  );
}
