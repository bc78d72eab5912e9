import {z} from 'zod';

import {createI18n} from '@i18n/createI18n';
import {getPlaceTitle} from '@i18n/placeText';
import {positionSchema} from '@infra/positionSchema';
import {CAPITAL_POSITION} from '@utils/geo';

import {type QueryHandler} from '../queryHandler';

const requestSchema = z.object({
  query: z.string(),
  biasPosition: positionSchema.default(CAPITAL_POSITION),
});
const i18n = createI18n('en');

export const handleSearchQuery: QueryHandler = async (request, {pack, language}) => {
  const t = i18n.getFixedT(language);
  const places = pack.searchService.searchPlaces(requestSchema.parse(request));
  return {
    results: places.map(place => ({
      ...place,
      name: getPlaceTitle(place, t),
      locality: place.locality ?? null,
    })),
  };
};
