import {z} from 'zod';

import {placeSchema} from '@infra/placeSchema';
import {positionSchema} from '@infra/positionSchema';
import {createRecordCollection} from '@infra/recordCollection';
import type {KeyValueStorage} from '@services';
import {AVOID_OPTIONS} from '@types';

import type {Itinerary, NavSession} from './navigationTypes';
import {getRemainingStops} from './navSession';

const RECORD_ID = 'current';

/** It holds no route, which is calculated again from wherever the user resumes. */
const savedGuidanceSchema = z.object({
  mode: z.enum(['car', 'walk']),
  avoid: z.array(z.enum(AVOID_OPTIONS)),
  position: positionSchema,
  stops: z.array(placeSchema),
  destination: placeSchema,
  travelledM: z.number(),
  elapsedS: z.number(),
  isMuted: z.boolean(),
});

export type SavedGuidance = z.infer<typeof savedGuidanceSchema>;

/** Keeps what is needed to resume guidance after the process is killed. */
export function createSavedGuidanceService(storage: KeyValueStorage) {
  const records = createRecordCollection(storage, {name: 'guidance', schema: savedGuidanceSchema});

  return {
    readGuidance: () => records.getRecord(RECORD_ID),
    saveGuidance(session: NavSession, itinerary: Itinerary, isMuted: boolean): void {
      const {indexedRoute, motion, travelledM, elapsedS} = session;
      const {mode, avoid, from} = indexedRoute.route;
      records.saveRecord(RECORD_ID, {
        mode,
        avoid,
        position: motion?.fix ?? from,
        stops: getRemainingStops(session, itinerary),
        destination: itinerary.destination,
        travelledM,
        elapsedS,
        isMuted,
      });
    },
    removeGuidance: () => records.removeRecord(RECORD_ID),
  };
}
