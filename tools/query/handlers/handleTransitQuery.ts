import type {QueryHandler} from '../queryHandler';

// PLACEHOLDER
export const handleTransitQuery: QueryHandler = async () => ({});
