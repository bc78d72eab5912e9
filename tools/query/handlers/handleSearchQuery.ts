import type {QueryHandler} from '../queryHandler';

// PLACEHOLDER
export const handleSearchQuery: QueryHandler = async () => ({});
