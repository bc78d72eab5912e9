import {addDays} from 'date-fns/addDays';
import {addWeeks} from 'date-fns/addWeeks';
import {isSameDay} from 'date-fns/isSameDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';

import type {Track} from '@types';
import {groupBy} from '@utils/collections';

const DAYS_PER_WEEK = 7;

/** A number is the start of a month, in milliseconds. */
export type TrackPeriod = 'thisWeek' | 'lastWeek' | number;

export type WeekSummary = ReturnType<typeof summarizeWeek>;

export function getTrackDateMs(track: Track): number {
  return track.startedAtMs ?? track.createdAtMs;
}

export function getDayPeriod(timestampMs: number): 'morning' | 'afternoon' | 'night' {
  const hour = new Date(timestampMs).getHours();
  if (hour < 5 || hour >= 20) {
    return 'night';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Keeps the order of `tracks`. Weeks start on Monday. */
export function groupTracksByPeriod(tracks: Track[], nowMs: number): Map<TrackPeriod, Track[]> {
  const [lastWeekMs, thisWeekMs, nextWeekMs] = [-1, 0, 1].map(weekOffset =>
    addWeeks(startOfISOWeek(nowMs), weekOffset).getTime(),
  );

  function getPeriod(dateMs: number): TrackPeriod {
    if (dateMs < lastWeekMs || dateMs >= nextWeekMs) {
      return startOfMonth(dateMs).getTime();
    }
    return dateMs < thisWeekMs ? 'lastWeek' : 'thisWeek';
  }

  return groupBy(tracks, track => getPeriod(getTrackDateMs(track)));
}

function sumField(tracks: Track[], field: 'distanceM' | 'movingTimeS'): number {
  return tracks.reduce((sum, track) => sum + track[field], 0);
}

/** A track without timestamps is a planned route, so it does not count. */
export function summarizeWeek(tracks: Track[], nowMs: number) {
  const timedTracks = tracks.filter(track => track.startedAtMs !== null);
  const weekTracks = groupTracksByPeriod(timedTracks, nowMs).get('thisWeek') ?? [];
  return {
    trackCount: weekTracks.length,
    distanceM: sumField(weekTracks, 'distanceM'),
    movingTimeS: sumField(weekTracks, 'movingTimeS'),
    days: Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) => {
      const date = addDays(startOfISOWeek(nowMs), dayIndex);
      const dayTracks = weekTracks.filter(track => isSameDay(getTrackDateMs(track), date));
      return {date, distanceM: sumField(dayTracks, 'distanceM'), isToday: isSameDay(date, nowMs)};
    }),
  };
}
