import fc from 'fast-check';
import {z} from 'zod';

import {createRecordCollection} from '@infra/recordCollection';

import {createMemoryStorage} from '../../../tools/common/memoryStorage';
import {interruptStorage} from '../../support/failingStorage';

const options = {name: 'note', schema: z.object({text: z.string()})};

function listStoredTexts(storage) {
  return storage.getAllKeys().map(key => storage.getString(key));
}

it('reads a record back after a restart', () => {
  const storage = createMemoryStorage();
  createRecordCollection(storage, options).saveRecord('a', {text: 'Ñandú'});

  expect(createRecordCollection(storage, options).getRecord('a')).toEqual({text: 'Ñandú'});
});

it('loses no other record when one is corrupt', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), corruptText => {
      const records = createRecordCollection(createMemoryStorage({'note/b': corruptText}), options);
      records.saveRecord('a', {text: 'first'});
      records.saveRecord('c', {text: 'last'});

      expect(records.listRecords()).toEqual([{text: 'first'}, {text: 'last'}]);
    }),
    {seed: 1},
  );
});

it('keeps an unreadable record when its key is written', () => {
  const storage = createMemoryStorage({'note/a': '{"version":1,"da'});

  createRecordCollection(storage, options).saveRecord('a', {text: 'new'});

  expect(listStoredTexts(storage)).toContain('{"version":1,"da');
});

it('skips a record written by a later release', () => {
  const storage = createMemoryStorage({'note/a': '{"version":2,"data":{"text":"later"}}'});

  expect(createRecordCollection(storage, options).listRecords()).toEqual([]);
});

it('runs only the migrations after the stored version', () => {
  const storage = createMemoryStorage({'note/a': '{"version":2,"data":{"text":"v2"}}'});
  const migrations = [({text}) => ({text: `${text} v2`}), ({text}) => ({text: `${text} v3`})];

  expect(createRecordCollection(storage, {...options, migrations}).getRecord('a')).toEqual({
    text: 'v2 v3',
  });
});

it('reports a failed write as storage_write_failed', () => {
  const records = createRecordCollection(interruptStorage(createMemoryStorage(), 0), options);

  expect(() => records.saveRecord('a', {text: ''})).toThrow(
    expect.objectContaining({code: 'storage_write_failed'}),
  );
});
