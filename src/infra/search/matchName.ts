import type {Token, TokenRole} from './tokenizer';

export interface QueryToken extends Token {
  /** True for a word that is still being typed. */
  isPartial?: boolean;
  followsComma?: boolean;
  /** Index terms that are one edit away. */
  corrections?: string[];
}

export interface NameMatch {
  /** In ranking points; 0 for an identical name. */
  penalty: number;
  /** Index of the first matched name token that is not a stop word. */
  startIndex: number;
  /** True when every word, first name and number of the name was typed in full. */
  isComplete: boolean;
  hasTypo: boolean;
  /** True when the query has a street type, title or initial that the name lacks. */
  hasSurplus: boolean;
}

const TOKEN_PENALTIES = {identical: 0, variant: 1, initial: 2, partial: 4, typo: 15};
const WORD_ORDER_PENALTY = 2;

/** For a word of the name that the query omits. */
const OMISSION_PENALTIES: Record<TokenRole, number> = {
  word: 7,
  number: 7,
  descriptor: 3,
  firstName: 3,
  title: 2,
  streetType: 1,
  initial: 1,
  stopWord: 0.5,
};
const MAX_OMISSION_PENALTY = 15;

/** For an optional word of the query that the name lacks. */
function getSurplusPenalty({role, text}: QueryToken): number {
  // Any street is called "calle" in speech, whereas "avenida" tells two streets apart.
  return role === 'stopWord' || text === 'calle' ? 2 : role === 'initial' ? 4 : 9;
}

function isSignificant({role}: Token): boolean {
  return role === 'word' || role === 'number';
}

/** Returns the tokens that a name must contain. Street types, titles and initials are optional. */
export function getRequiredTokens(tokens: readonly QueryToken[]): readonly QueryToken[] {
  const isEssential = (token: Token) =>
    isSignificant(token) || token.role === 'descriptor' || token.role === 'firstName';
  if (tokens.some(isEssential)) {
    return tokens.filter(token => token.isPartial || isEssential(token));
  }
  const contentTokens = tokens.filter(token => token.isPartial || token.role !== 'stopWord');
  return contentTokens.length > 0 ? contentTokens : tokens;
}

function compareTokens(queryToken: QueryToken, nameToken: Token): number {
  if (queryToken.text === nameToken.text) {
    return TOKEN_PENALTIES.identical;
  }
  let penalty = Infinity;
  for (const term of nameToken.terms) {
    if (queryToken.terms.includes(term)) {
      return TOKEN_PENALTIES.variant;
    }
    if (queryToken.isPartial && term.startsWith(queryToken.terms[0])) {
      // A few letters that only sound like the start of a word are weak evidence.
      const isLiteral = nameToken.text.startsWith(queryToken.text);
      penalty = isLiteral ? TOKEN_PENALTIES.partial : TOKEN_PENALTIES.typo;
    } else if (queryToken.corrections?.includes(term)) {
      penalty = Math.min(penalty, TOKEN_PENALTIES.typo);
    }
  }
  return penalty;
}

function compareInitials(queryToken: Token, nameToken: Token): number {
  const hasInitial = queryToken.text.length === 1 || nameToken.role === 'initial';
  return hasInitial && queryToken.text[0] === nameToken.text[0]
    ? TOKEN_PENALTIES.initial
    : Infinity;
}

/** Compares a query with a name, in any word order. Returns null when a required token is missing. */
export type NameMatcher = (nameTokens: readonly Token[]) => NameMatch | null;

export function createNameMatcher(queryTokens: readonly QueryToken[]): NameMatcher {
  const requiredTokens = getRequiredTokens(queryTokens);
  const optionalTokens = queryTokens.filter(token => !requiredTokens.includes(token));

  return nameTokens => {
    const match = {
      penalty: 0,
      startIndex: nameTokens.length,
      isComplete: true,
      hasTypo: false,
      hasSurplus: false,
    };
    const isMatched: boolean[] = [];

    /** Pairs `queryToken` with the closest unpaired name token, and returns its index or -1. */
    function pairToken(queryToken: QueryToken, compare: typeof compareTokens): number {
      let bestIndex = -1;
      let bestPenalty = Infinity;
      for (let index = 0; index < nameTokens.length && bestPenalty > 0; index++) {
        const penalty = isMatched[index] ? Infinity : compare(queryToken, nameTokens[index]);
        if (penalty < bestPenalty) {
          bestIndex = index;
          bestPenalty = penalty;
        }
      }
      if (bestIndex !== -1) {
        isMatched[bestIndex] = true;
        match.penalty += bestPenalty;
        match.hasTypo ||= bestPenalty === TOKEN_PENALTIES.typo;
        match.isComplete &&= bestPenalty !== TOKEN_PENALTIES.partial;
        if (nameTokens[bestIndex].role !== 'stopWord' || queryToken.isPartial) {
          match.startIndex = Math.min(match.startIndex, bestIndex);
        }
      }
      return bestIndex;
    }

    let previousIndex = -1;
    for (const token of requiredTokens) {
      const index = pairToken(token, compareTokens);
      if (index === -1) {
        return null;
      }
      match.penalty += index < previousIndex ? WORD_ORDER_PENALTY : 0;
      previousIndex = index;
    }
    for (const token of optionalTokens) {
      if (pairToken(token, compareTokens) === -1 && pairToken(token, compareInitials) === -1) {
        match.penalty += getSurplusPenalty(token);
        match.hasSurplus ||= token.role !== 'stopWord';
      }
    }

    let omissionPenalty = 0;
    nameTokens.forEach((token, index) => {
      if (!isMatched[index]) {
        omissionPenalty += OMISSION_PENALTIES[token.role];
        match.isComplete &&= !isSignificant(token) && token.role !== 'firstName';
      }
    });
    match.penalty += Math.min(omissionPenalty, MAX_OMISSION_PENALTY);
    return match;
  };
}
