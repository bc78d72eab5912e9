import type {QueryHandler} from '../queryHandler';

// PLACEHOLDER
export const handleTrackQuery: QueryHandler = async () => ({});
