import fc from 'fast-check';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {isStorageWriteError} from '@infra/recordCollection';

import {createMemoryStorage} from '../../../tools/common/memoryStorage';
import {interruptStorage} from '../../support/failingStorage';

const draft = {name: 'Hotel base', note: '', lat: -34.6, lon: -58.38};

/** Runs `operations` until a write fails, and returns the bookmarks that were acknowledged. */
function runOperations(service, operations) {
  const acknowledged = [];
  try {
    for (const [index, operation] of operations.entries()) {
      if (operation === 'create' || acknowledged.length === 0) {
        acknowledged.push(service.createBookmark({...draft, name: `Bookmark ${index}`}));
      } else if (operation === 'update') {
        acknowledged[0] = service.updateBookmark({...acknowledged[0], note: `Note ${index}`});
      } else {
        service.deleteBookmark(acknowledged[0]);
        acknowledged.shift();
      }
    }
  } catch (error) {
    if (!isStorageWriteError(error)) {
      throw error;
    }
  }
  return acknowledged;
}

it('keeps every earlier bookmark when interrupted after any write', () => {
  const operationsArbitrary = fc.array(fc.constantFrom('create', 'create', 'update', 'delete'), {
    minLength: 20,
    maxLength: 20,
  });

  fc.assert(
    fc.property(operationsArbitrary, fc.nat(20), (operations, writeLimit) => {
      const storage = createMemoryStorage();
      const expected = runOperations(
        createBookmarkService(interruptStorage(storage, writeLimit)),
        operations,
      );

      expect(new Set(createBookmarkService(storage).listBookmarks())).toEqual(new Set(expected));
    }),
    {seed: 1},
  );
});

it('stores any note as text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 200}), note => {
      const service = createBookmarkService(createMemoryStorage());
      service.createBookmark({...draft, note});

      expect(service.listBookmarks()[0].note).toBe(note.trim());
    }),
    {seed: 1},
  );
});

it.each([
  ['a blank name', {name: '  '}],
  ['a name of 61 characters', {name: 'a'.repeat(61)}],
  ['a note of 501 characters', {note: 'a'.repeat(501)}],
])('rejects %s', (_title, fields) => {
  expect(() =>
    createBookmarkService(createMemoryStorage()).createBookmark({...draft, ...fields}),
  ).toThrow();
});

it('lists bookmarks that were created at the same time by name', () => {
  const service = createBookmarkService(createMemoryStorage());
  const bookmark = service.createBookmark({...draft, name: 'B'});
  service.restoreBookmark({...bookmark, id: 'second', name: 'A'});

  expect(service.listBookmarks().map(({name}) => name)).toEqual(['A', 'B']);
});
