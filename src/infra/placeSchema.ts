import {z} from 'zod';

import {ADDRESS_CATEGORIES, type Place, PLACE_CATEGORIES, POI_CATEGORIES_BY_GROUP} from '@types';

const optionalText = z.string().optional();

export const placeSchema: z.ZodType<Place> = z.object({
  name: z.string(),
  kind: z.enum(['address', 'place', 'poi', 'station', 'bookmark']),
  category: z.enum([
    ...Object.values(POI_CATEGORIES_BY_GROUP).flat(),
    ...PLACE_CATEGORIES,
    ...ADDRESS_CATEGORIES,
    'bookmark',
  ]),
  lat: z.number(),
  lon: z.number(),
  neighbourhood: optionalText,
  locality: optionalText,
  province: optionalText,
  isApproximate: z.boolean().optional(),
  address: optionalText,
  openingHours: optionalText,
  phone: optionalText,
  website: optionalText,
  lines: z
    .array(
      z.object({
        ref: z.string(),
        name: z.string(),
        color: z.string(),
        mode: z.enum(['subway', 'rail']),
      }),
    )
    .optional(),
});
