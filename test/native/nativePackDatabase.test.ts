import {open} from '@op-engineering/op-sqlite';

import {nativePackDatabase} from '@native/nativePackDatabase';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

function openDatabaseWithRows(rows) {
  const executeSync = jest.fn(() => ({rowsAffected: 0, rows}));
  open.mockReturnValue({executeSync});
  return {database: nativePackDatabase.openDatabase('/packs/1/search.sqlite'), executeSync};
}

it('opens the file read-only in its own directory', () => {
  openDatabaseWithRows([]);

  expect(open).toHaveBeenLastCalledWith({
    location: '/packs/1',
    name: 'search.sqlite',
    readOnly: true,
  });
});

it('binds the parameters of a query', () => {
  const {database, executeSync} = openDatabaseWithRows([]);
  database.selectRows('SELECT name FROM entry WHERE id = ?', [7]);

  expect(executeSync).toHaveBeenCalledWith('SELECT name FROM entry WHERE id = ?', [7]);
});

it('returns a BLOB without copying it', () => {
  const data = new ArrayBuffer(8);
  const {database} = openDatabaseWithRows([{data}]);

  expect(database.selectBlob('SELECT data FROM page')).toBe(data);
});

it('returns null for a BLOB query with no rows', () => {
  const {database} = openDatabaseWithRows([]);

  expect(database.selectBlob('SELECT data FROM page')).toBeNull();
});
