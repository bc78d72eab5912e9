import {LRUCache} from 'lru-cache';

import {getOrCreate} from '@utils/collections';
import {foldText} from '@utils/text';

import {
  DESCRIPTORS,
  FIRST_NAMES,
  STOP_WORDS,
  STREET_TYPES,
  TITLES,
  VARIANTS_BY_WORD,
} from './lexicon';

export type TokenRole =
  | 'word'
  | 'number'
  | 'descriptor'
  | 'firstName'
  | 'title'
  | 'streetType'
  | 'initial'
  | 'stopWord';

export interface Token {
  /** As written, in lower case and without accents. */
  text: string;
  /** Index terms: that of `text`, then those of the words that it abbreviates. */
  terms: string[];
  role: TokenRole;
}

const MAX_CACHED_WORDS = 20_000;
/** An ordinal ("1°", "2do"), a number with a thousands separator, a number, or letters. */
const TOKEN_PATTERN = /\d+(?:[°ºª]|(?:er|[rdtmvn][oa])\b)|\d{1,2}\.\d{3}(?!\d)|\d+|[a-z]+/g;

const wordsByVariant = new Map<string, string[]>();
for (const [word, variants] of Object.entries(VARIANTS_BY_WORD)) {
  for (const variant of variants.split(' ')) {
    getOrCreate(wordsByVariant, variant, () => []).push(word);
  }
}

const roleByWord = new Map<string, TokenRole>([
  ...DESCRIPTORS.map(word => [word, 'descriptor'] as const),
  ...FIRST_NAMES.map(word => [word, 'firstName'] as const),
  ...TITLES.map(word => [word, 'title'] as const),
  ...STREET_TYPES.map(word => [word, 'streetType'] as const),
  ...STOP_WORDS.map(word => [word, 'stopWord'] as const),
]);

function startsWithDigit(word: string): boolean {
  return word[0] <= '9';
}

/**
 * Merges spellings that sound alike: Yrigoyen and Irigoyen, Ushuaia and Usuaia. Each rule looks
 * only backwards, so the term of a prefix is a prefix of the word's term.
 */
function getTerm(word: string): string {
  if (startsWithDigit(word)) {
    return word.replace(/\D/g, '');
  }
  return word
    .replace(/([^c])h+/g, '$1')
    .replace(/y/g, 'i')
    .replace(/v/g, 'b')
    .replace(/z/g, 's')
    .replace(/(.)\1/g, '$1');
}

function getRole(word: string): TokenRole {
  if (startsWithDigit(word)) {
    return 'number';
  }
  return roleByWord.get(word) ?? (word.length === 1 ? 'initial' : 'word');
}

function createToken(text: string): Token {
  const fullWords = wordsByVariant.get(text) ?? [];
  return {text, terms: [text, ...fullWords].map(getTerm), role: getRole(fullWords[0] ?? text)};
}

const tokensByWord = new LRUCache<string, Token[]>({max: MAX_CACHED_WORDS});

function tokenizeWord(word: string): Token[] {
  let tokens = tokensByWord.get(word);
  if (!tokens) {
    const texts = foldText(word.replace(/['’´`]/g, '')).match(TOKEN_PATTERN) ?? [];
    tokens = texts.map(createToken);
    tokensByWord.set(word, tokens);
  }
  return tokens;
}

/** The term that a word shares with its abbreviations. */
export function getCanonicalTerm({terms}: Token): string {
  return terms[1] ?? terms[0];
}

/** Returns the value of a token written in digits, and null for an ordinal or a word. */
export function parseCardinal({text, terms}: Token): number | null {
  return /^[\d.]+$/.test(text) ? Number(terms[0]) : null;
}

/** Replaces "treinta y tres" at the end of `tokens` with 33. */
function mergeCompoundNumber(tokens: Token[]): void {
  const [tens, conjunction, units] = tokens.slice(-3);
  if (
    units &&
    conjunction.text === 'y' &&
    Number(tens.terms[1]) >= 30 &&
    Number(units.terms[1]) <= 9
  ) {
    tokens.splice(-3, 3, createToken(String(Number(tens.terms[1]) + Number(units.terms[1]))));
  }
}

/** The one normalizer of names and queries. Tokens are shared and must not be changed. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const word of text.split(' ')) {
    for (const token of tokenizeWord(word)) {
      tokens.push(token);
      if (token.role === 'number') {
        mergeCompoundNumber(tokens);
      }
    }
  }
  return tokens;
}

/** Equal for phrases that differ only in case, accents, abbreviations and stop words. */
export function getPhraseKey(tokens: readonly Token[]): string {
  return tokens
    .filter(({role}) => role !== 'stopWord')
    .map(getCanonicalTerm)
    .join(' ');
}

export function getTextKey(text: string): string {
  return getPhraseKey(tokenizeText(text));
}
