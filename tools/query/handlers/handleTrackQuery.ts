import {z} from 'zod';

import {ACTIVITIES} from '@types';

import {replayRecording} from '../../common/replayRecording';
import {fixSchema, type QueryHandler} from '../queryHandler';

const requestSchema = z.object({activity: z.enum(ACTIVITIES), fixes: z.array(fixSchema)});

export const handleTrackQuery: QueryHandler = async request => {
  const {activity, fixes} = requestSchema.parse(request);
  const {distanceM, movingTimeS} = replayRecording(fixes, activity).totals;
  return {track: {distanceM, movingTimeS}};
};
