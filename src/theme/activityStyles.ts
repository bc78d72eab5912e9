import type {Activity} from '@types';

import type {Tone} from './tones';

export const activityStyles = {
  walk: {icon: 'directions-walk', tone: 'accent'},
  run: {icon: 'directions-run', tone: 'success'},
  cycle: {icon: 'directions-bike', tone: 'primary'},
  other: {icon: 'route', tone: 'neutral'},
} as const satisfies Record<Activity, {icon: string; tone: Tone}>;
