import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {max as getLatestDate} from 'date-fns/max';
import {startOfDay} from 'date-fns/startOfDay';

export const MAX_GUEST_COUNT = 10;
const DEFAULT_GUEST_COUNT = 2;

/** Both dates are local midnights, and `checkOut` is at least a day after `checkIn`. */
export interface Stay {
  checkIn: Date;
  checkOut: Date;
  guestCount: number;
}

export function createDefaultStay(now: Date): Stay {
  const checkIn = startOfDay(now);
  return {checkIn, checkOut: addDays(checkIn, 1), guestCount: DEFAULT_GUEST_COUNT};
}

export function countNights({checkIn, checkOut}: Stay): number {
  return differenceInCalendarDays(checkOut, checkIn);
}

export function getEarliestCheckOut({checkIn}: Stay): Date {
  return addDays(checkIn, 1);
}

/** Keeps the number of nights. */
export function changeCheckIn(stay: Stay, date: Date): Stay {
  const checkIn = startOfDay(date);
  return {...stay, checkIn, checkOut: addDays(checkIn, countNights(stay))};
}

export function changeCheckOut(stay: Stay, date: Date): Stay {
  return {...stay, checkOut: getLatestDate([startOfDay(date), getEarliestCheckOut(stay)])};
}
