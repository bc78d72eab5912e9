import {readFileSync} from 'node:fs';
import path from 'node:path';

import {parse} from 'csv-parse/sync';

import type {OsmTags} from '../../../tools/pack/osm/types';

/** Reads the pipe-separated file `tables/<tableName>.psv`. Omitted trailing cells are empty. */
export function readTable<Column extends string>(tableName: string): Record<Column, string>[] {
  const filePath = path.join(__dirname, '..', 'tables', `${tableName}.psv`);
  const [columns, ...rows] = parse(readFileSync(filePath, 'utf8'), {
    delimiter: '|',
    comment: '#',
    comment_no_infix: true,
    relax_column_count_less: true,
    skip_empty_lines: true,
    trim: true,
  });
  return rows.map(cells => {
    const entries = columns.map((column, index) => [column, cells[index] ?? '']);
    return Object.fromEntries(entries);
  });
}

/** Parses a row's `tags` cell, "key=value, key=value", and adds its `name` if it has one. */
export function parseTags({name, tags}: {name?: string; tags: string}): OsmTags {
  const entries = tags ? tags.split(', ').map(tag => tag.split('=')) : [];
  return {...(name && {name}), ...Object.fromEntries(entries)};
}
