import {z} from 'zod';

import {positionSchema} from '@infra/positionSchema';
import type {ActivePack} from '@store/activePack';
import type {Fix, Language, Units} from '@types';

export interface QueryContext {
  pack: ActivePack;
  language: Language;
  units: Units;
}

/** Validates `request` with its own schema and returns the fields of the response. */
export type QueryHandler = (request: unknown, context: QueryContext) => Promise<object>;

export const fixSchema = positionSchema
  .extend({
    t: z.iso.datetime({offset: true}),
    accuracyM: z.number().nonnegative(),
    speedMps: z.number().nullable().default(null),
    courseDeg: z.number().nullable().default(null),
  })
  .transform(({t, ...fields}): Fix => ({...fields, timestampMs: Date.parse(t)}));
