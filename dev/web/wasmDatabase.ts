import initializeSqlite from '@sqlite.org/sqlite-wasm';

import type {PackDatabase, SqlParameter} from '@services';

/** sqlite-wasm rejects an empty list of bindings. */
function toBindings(parameters?: SqlParameter[]): SqlParameter[] | undefined {
  return parameters?.length ? parameters : undefined;
}

/** Loads SQLite and returns a function that opens a database from its bytes. */
export async function loadWasmSqlite(): Promise<(bytes: Uint8Array) => PackDatabase> {
  const {capi, oo1, wasm} = await initializeSqlite();

  return bytes => {
    const database = new oo1.DB();
    const pointer = wasm.allocFromTypedArray(bytes);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
    );

    return {
      selectRows: <Row>(sql: string, parameters?: SqlParameter[]) =>
        database.selectObjects(sql, toBindings(parameters)) as Row[],
      selectBlob(sql, parameters) {
        const blob = database.selectValue(sql, toBindings(parameters));
        return blob instanceof Uint8Array ? (blob.buffer as ArrayBuffer) : null;
      },
      close: () => database.close(),
    };
  };
}
