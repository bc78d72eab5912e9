import type {QueryHandler} from '../queryHandler';

// PLACEHOLDER
export const handleImportQuery: QueryHandler = async () => ({});
