import {z} from 'zod';

import {positionSchema} from '@infra/positionSchema';
import type {TransitNetwork} from '@types';

const MAX_NAME_LENGTH = 300;

const idSchema = z.string().regex(/^[a-z0-9-]+$/);
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const modeSchema = z.enum(['subway', 'rail']);
const pointSchema = z.object({x: z.number(), y: z.number()});
const boxSchema = pointSchema.extend({
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});

export const transitCitySchema = z.object({id: idSchema, name: nameSchema});

const lineSchema = z.object({
  id: idSchema,
  cityId: idSchema,
  ref: nameSchema,
  altRefs: z.array(nameSchema),
  name: nameSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  mode: modeSchema,
  routes: z.array(z.object({headsign: nameSchema, stationIds: z.array(z.string()).min(2)})).min(1),
});

const stationSchema = positionSchema.extend({
  id: idSchema,
  name: nameSchema,
  lineIds: z.array(z.string()).min(1),
  seq: z.int().nonnegative(),
});

const schematicSchema = z.object({
  mode: modeSchema,
  bounds: boxSchema,
  focus: pointSchema,
  paths: z.array(z.object({lineId: z.string(), points: z.array(pointSchema).min(2)})),
  nodes: z.array(
    pointSchema.extend({
      kind: z.enum(['stop', 'terminus', 'interchange']),
      stationIds: z.array(z.string()).min(1),
      label: boxSchema.extend({
        rows: z.array(z.string()),
        anchor: z.enum(['start', 'middle', 'end']),
      }),
    }),
  ),
  badges: z.array(pointSchema.extend({lineId: z.string()})),
});

function findUnknownId({lines, stations, interchanges, schematics}: TransitNetwork) {
  const lineIds = new Set(lines.map(line => line.id));
  const stationIds = new Set(stations.map(station => station.id));
  const usedLineIds = [
    ...stations.flatMap(station => station.lineIds),
    ...schematics.flatMap(({paths, badges}) => [...paths, ...badges].map(part => part.lineId)),
  ];
  const usedStationIds = [
    ...lines.flatMap(line => line.routes.flatMap(route => route.stationIds)),
    ...interchanges.flat(),
    ...schematics.flatMap(({nodes}) => nodes.flatMap(node => node.stationIds)),
  ];
  return usedLineIds.find(id => !lineIds.has(id)) ?? usedStationIds.find(id => !stationIds.has(id));
}

/** A valid network refers to no line or station that it lacks. */
export const transitNetworkSchema: z.ZodType<TransitNetwork> = transitCitySchema
  .extend({
    lines: z.array(lineSchema).min(1),
    stations: z.array(stationSchema),
    interchanges: z.array(z.array(z.string()).min(2)),
    tracks: z.array(
      z.object({fromId: z.string(), toId: z.string(), positions: z.array(positionSchema)}),
    ),
    schematics: z.array(schematicSchema).min(1),
  })
  .superRefine((network, context) => {
    const unknownId = findUnknownId(network);
    if (unknownId !== undefined) {
      context.addIssue(`ID "${unknownId}" names no line or station`);
    }
  });
