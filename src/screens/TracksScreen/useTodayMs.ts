import {useFocusEffect} from '@react-navigation/native';
import {startOfDay} from 'date-fns/startOfDay';
import {useCallback, useState} from 'react';

import {useIsForeground} from '@hooks/useIsForeground';

const getTodayMs = () => startOfDay(Date.now()).getTime();

/** The start of today. A screen on a tab stays mounted for days, so each return reads it again. */
export function useTodayMs(): number {
  const isForeground = useIsForeground();
  const [todayMs, setTodayMs] = useState(getTodayMs);

  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        setTodayMs(getTodayMs());
      }
    }, [isForeground]),
  );

  return todayMs;
}
