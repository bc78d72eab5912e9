import {open} from '@op-engineering/op-sqlite';

import type {PackDatabaseService, SqlParameter} from '@services';

export const nativePackDatabase: PackDatabaseService = {
  openDatabase(path) {
    const separatorIndex = path.lastIndexOf('/');
    const database = open({
      location: path.slice(0, separatorIndex),
      name: path.slice(separatorIndex + 1),
      readOnly: true,
    });

    function selectRows<Row>(sql: string, parameters: SqlParameter[] = []): Row[] {
      return database.executeSync(sql, parameters).rows as Row[];
    }

    return {
      selectRows,
      selectBlob(sql, parameters) {
        const [row] = selectRows<Record<string, ArrayBuffer>>(sql, parameters);
        return row ? Object.values(row)[0] : null;
      },
      close: () => database.close(),
    };
  },
};
