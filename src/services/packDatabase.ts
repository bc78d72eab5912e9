export type SqlParameter = string | number | null;

/** A read-only SQLite file of the map pack. Both methods block the JS thread. */
export interface PackDatabase {
  /** Returns rows of TEXT, INTEGER, REAL and NULL columns, keyed by column name. */
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Row[];
  /** Returns the BLOB in the first column of the first row, or null when no row matches. */
  selectBlob(sql: string, parameters?: SqlParameter[]): ArrayBuffer | null;
  close(): void;
}

export interface PackDatabaseService {
  /** Throws when `path` cannot be opened. */
  openDatabase(path: string): PackDatabase;
}
