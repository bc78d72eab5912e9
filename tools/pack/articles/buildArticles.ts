// PLACEHOLDER
import type {StageContext} from '../stage';

/** Runs after the search stage, and adds its tables to the search database. */
export async function buildArticles(_context: StageContext): Promise<void> {}
