import {type Facet, getFacetTag} from '@infra/search/indexTags';
import type {QueryToken} from '@infra/search/matchName';
import {MAX_INDEXED_PREFIX_LENGTH} from '@infra/search/searchFormat';

import type {SearchIndex} from './searchIndex';

// Terms and tags hold only lower-case letters and digits, which FTS5 never reads as operators.

const MAX_COMPLETIONS = 16;
const MAX_CORRECTIONS = 10;
const MIN_CORRECTED_LENGTH = 4;
const MIN_CORRECTED_PREFIX_LENGTH = 6;
/** The letters that terms are written in. */
const ALPHABET = [...'abcdefghijklmnopqrstuwx'];

// "{" is the character after "z".
const SELECT_COMPLETIONS = `
  SELECT term FROM terms WHERE term > ? AND term < ? || '{'
  ORDER BY first_entry_id LIMIT ${MAX_COMPLETIONS}`;
const SELECT_CORRECTIONS = `
  SELECT DISTINCT term FROM json_each(?) AS edits
  CROSS JOIN terms ON term >= edits.value AND term <= edits.value || ?
  ORDER BY first_entry_id LIMIT ${MAX_CORRECTIONS}`;

export function matchAny(expressions: readonly string[]): string {
  return `(${expressions.join(' OR ')})`;
}

export function matchAll(expressions: readonly string[]): string {
  return expressions.join(' AND ');
}

export function matchFacets(facets: readonly Facet[]): string {
  return matchAny(facets.map(getFacetTag));
}

/** FTS5 answers an unindexed prefix by reading the whole list of every term that has it. */
function expandPrefix(index: SearchIndex, prefix: string): string[] {
  return prefix.length <= MAX_INDEXED_PREFIX_LENGTH
    ? [`${prefix}*`]
    : index.selectRows<{term: string}>(SELECT_COMPLETIONS, [prefix, prefix]).map(({term}) => term);
}

export function matchTokens(index: SearchIndex, tokens: readonly QueryToken[]): string {
  return matchAll(
    tokens.map(({terms, isPartial, corrections = []}) =>
      matchAny([...terms, ...corrections, ...(isPartial ? expandPrefix(index, terms[0]) : [])]),
    ),
  );
}

export function isIndexedTerm(index: SearchIndex, {terms}: QueryToken): boolean {
  return index.selectRows('SELECT term FROM terms WHERE term = ?', [terms[0]]).length > 0;
}

/** Returns every deletion, transposition, substitution and insertion of one letter. */
function generateEdits(term: string): string[] {
  const edits = [];
  for (let offset = 0; offset <= term.length; offset++) {
    const [head, tail] = [term.slice(0, offset), term.slice(offset)];
    const rest = tail.slice(1);
    edits.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of ALPHABET) {
      edits.push(head + letter + rest, head + letter + tail);
    }
  }
  return edits;
}

/** Returns the indexed terms that `token` could be a mistyping of. */
export function findCorrections(
  index: SearchIndex,
  {terms: [term], role, isPartial}: QueryToken,
): string[] {
  if (role !== 'word' || term.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  const upperBoundSuffix = isPartial && term.length >= MIN_CORRECTED_PREFIX_LENGTH ? '{' : '';
  const parameters = [JSON.stringify(generateEdits(term)), upperBoundSuffix];
  return index
    .selectRows<{term: string}>(SELECT_CORRECTIONS, parameters)
    .map(row => row.term)
    .filter(correction => correction !== term);
}
