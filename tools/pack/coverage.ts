import type {BoundingBox} from './boundingBox';

/** Continental Argentina, the Malvinas and a strip of each neighbour: mapped at every zoom. */
export const DETAILED_REGION: BoundingBox = [-75.9, -56.5, -52.5, -20];
