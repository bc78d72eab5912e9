/** Memory-maps a pack database, which saves a system call and a copy for every page read. */
export const MEMORY_MAP_SQL = `PRAGMA mmap_size = ${256 * 1024 * 1024}`;
