import {z} from 'zod';

import {formatUtterance} from '@domain/Navigation/announcementText';
import {createI18n} from '@i18n/createI18n';
import {createFormatter} from '@i18n/formatter';

import {replayGuidance} from '../../common/replayGuidance';
import {fixSchema, type QueryHandler} from '../queryHandler';
import {routeRequestSchema} from './handleRouteQuery';

const requestSchema = routeRequestSchema.extend({fixes: z.array(fixSchema)});

export const handleNavigateQuery: QueryHandler = async (request, {pack, language, units}) => {
  const {fixes, ...routeRequest} = requestSchema.parse(request);
  const route = await pack.routingService.findRoute(routeRequest);
  const events = await replayGuidance(pack.routingService, route, fixes);
  const {t} = createI18n(language);
  const formatter = createFormatter(language, units);

  return {
    events: events.map(event =>
      'state' in event
        ? event
        : {
            fixIndex: event.fixIndex,
            announcement: formatUtterance(event.announcements, t, formatter),
          },
    ),
  };
};
