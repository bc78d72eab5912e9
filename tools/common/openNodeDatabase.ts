import Database from 'better-sqlite3';
import {LRUCache} from 'lru-cache';

import type {PackDatabase, SqlParameter} from '@services';

const MAX_CACHED_STATEMENTS = 200;

/** Opens a pack database in Node, from a file path or from the file's content. */
export function openNodeDatabase(source: string | Buffer): PackDatabase {
  const database = new Database(source, {readonly: true, fileMustExist: true});
  const statements = new LRUCache<string, Database.Statement<SqlParameter[]>>({
    max: MAX_CACHED_STATEMENTS,
    memoMethod: sql => database.prepare<SqlParameter[]>(sql),
  });

  return {
    selectRows<Row>(sql: string, parameters: SqlParameter[] = []) {
      return statements.memo(sql).all(...parameters) as Row[];
    },
    selectBlob(sql, parameters = []) {
      const blob = statements
        .memo(sql)
        .pluck()
        .get(...parameters) as Buffer<ArrayBuffer> | undefined;
      // better-sqlite3 allocates each BLOB its own ArrayBuffer, outside Node's pool.
      return blob?.buffer ?? null;
    },
    close: () => database.close(),
  };
}
