import {z} from 'zod';

import {positionSchema} from '@infra/positionSchema';
import {AVOID_OPTIONS} from '@types';

import {type QueryHandler} from '../queryHandler';

export const routeRequestSchema = z.object({
  mode: z.enum(['car', 'walk']),
  from: positionSchema,
  to: positionSchema,
  via: z.array(positionSchema).optional(),
  headingDeg: z.number().nullish(),
  avoid: z.array(z.enum(AVOID_OPTIONS)).optional(),
});

export const handleRouteQuery: QueryHandler = async (request, {pack, language}) => ({
  route: await pack.routingService.findRoute({...routeRequestSchema.parse(request), language}),
});
