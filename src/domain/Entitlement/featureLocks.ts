export const FREE_TRACK_LIMIT = 3;

export type PaidFeature =
  | {name: 'voice_guidance'}
  | {name: 'transit_planner'}
  | {name: 'track_recording'; savedTrackCount: number};

/** The only place that decides what a free user cannot do. */
export function isFeatureLocked(feature: PaidFeature, isAdvanced: boolean): boolean {
  if (isAdvanced) {
    return false;
  }
  return feature.name !== 'track_recording' || feature.savedTrackCount >= FREE_TRACK_LIMIT;
}
