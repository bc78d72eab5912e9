import type {QueryHandler} from '../queryHandler';

// PLACEHOLDER
export const handleRouteQuery: QueryHandler = async () => ({});
