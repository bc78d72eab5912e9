import type {Services} from '@services';

import {useContainer} from './useContainer';

export function useServices(): Services {
  return useContainer().services;
}
