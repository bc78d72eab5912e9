import {z} from 'zod';

import type {ActivePack} from '@store/activePack';
import {CodedError} from '@utils/CodedError';

import {getErrorMessage} from '../common/runCommand';
import {handleImportQuery} from './handlers/handleImportQuery';
import {handleNavigateQuery} from './handlers/handleNavigateQuery';
import {handleRouteQuery} from './handlers/handleRouteQuery';
import {handleSearchQuery} from './handlers/handleSearchQuery';
import {handleTrackQuery} from './handlers/handleTrackQuery';
import {handleTransitQuery} from './handlers/handleTransitQuery';

const HANDLERS = {
  import: handleImportQuery,
  navigate: handleNavigateQuery,
  route: handleRouteQuery,
  search: handleSearchQuery,
  track: handleTrackQuery,
  transit: handleTransitQuery,
};

const envelopeSchema = z.object({
  type: z.enum(Object.keys(HANDLERS) as (keyof typeof HANDLERS)[]),
  language: z.enum(['en', 'es']).default('en'),
  units: z.enum(['metric', 'imperial']).default('metric'),
});

function getErrorCode(error: unknown): string {
  if (error instanceof CodedError) {
    return error.code;
  }
  return error instanceof z.ZodError || error instanceof SyntaxError
    ? 'invalid_request'
    : 'internal_error';
}

async function dispatchRequest(line: string, pack: ActivePack): Promise<object> {
  const request: unknown = JSON.parse(line);
  const {type, language, units} = envelopeSchema.parse(request);
  return HANDLERS[type](request, {pack, language, units});
}

/** Answers one JSON request. A failure is an `error` response, never an exception. */
export async function answerQuery(line: string, pack: ActivePack): Promise<object> {
  const startMs = performance.now();
  const response = await dispatchRequest(line, pack).catch(error => ({
    error: {code: getErrorCode(error), message: getErrorMessage(error)},
  }));
  return {...response, elapsedMs: Number((performance.now() - startMs).toFixed(2))};
}
