import type {QueryToken} from '@infra/search/matchName';

// Words around the subject of a query. A phrase precedes any other that it contains.
const splitPhrases = (text: string) => text.split(/,\s+/);

const LEADING_PHRASES = splitPhrases(`como llegar a, como llegar, como llego a, como llego, ir a,
  ir, donde hay, donde queda, donde esta, buscar, un, una, el mejor, la mejor, mejor, mejores,
  esquina de, esquina, how to get to, directions to, where is, find, the nearest, nearest, closest,
  the best, best, cheap, corner of`);

const TRAILING_PHRASES =
  splitPhrases(`cerca de mi, cerca mio, cerca de aca, cerca de aqui, cerca de,
  mas cerca, cerca, mas cercano, mas cercana, cercano, cercana, cercanos, cercanas, de turno,
  abierto, abierta, abiertos, abiertas, ahora, las 24 horas, 24 horas, 24 hs, 24 h, barato, barata,
  baratos, baratas, con wifi, near me, near, nearby, open now, 24 hours, with wifi`);

const countWords = (phrase: string) => phrase.split(' ').length;

/** Reduces "donde hay una farmacia de turno" to "farmacia". At least one token remains. */
export function trimModifiers(tokens: readonly QueryToken[]): readonly QueryToken[] {
  const query = tokens.map(({text}) => text).join(' ');
  const trailing = TRAILING_PHRASES.find(phrase => query.endsWith(` ${phrase}`));
  if (trailing) {
    return trimModifiers(tokens.slice(0, -countWords(trailing)));
  }
  const leading = LEADING_PHRASES.find(phrase => query.startsWith(`${phrase} `));
  return leading ? trimModifiers(tokens.slice(countWords(leading))) : tokens;
}
