export interface TransitCity {
  id: string;
  name: string;
  /** ISO 8601, or null when the city is not cached. */
  fetchedAt: string | null;
}
