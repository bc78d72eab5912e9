import type {QueryHandler} from '../queryHandler';

// PLACEHOLDER
export const handleNavigateQuery: QueryHandler = async () => ({});
