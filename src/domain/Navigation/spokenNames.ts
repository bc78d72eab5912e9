import type {RoadLabel} from '@types';

const ABBREVIATIONS = new Map(
  Object.entries({
    alte: 'Almirante',
    almte: 'Almirante',
    arq: 'Arquitecto',
    au: 'Autopista',
    av: 'Avenida',
    avda: 'Avenida',
    blvd: 'Bulevar',
    bo: 'Barrio',
    brig: 'Brigadier',
    bv: 'Bulevar',
    bvd: 'Bulevar',
    cap: 'Capitán',
    cdad: 'Ciudad',
    cmte: 'Comandante',
    cnel: 'Coronel',
    cno: 'Camino',
    cte: 'Comandante',
    diag: 'Diagonal',
    dr: 'Doctor',
    dra: 'Doctora',
    gdor: 'Gobernador',
    gob: 'Gobernador',
    gral: 'General',
    ing: 'Ingeniero',
    int: 'Intendente',
    mons: 'Monseñor',
    nac: 'Nacional',
    pbro: 'Presbítero',
    pcia: 'Provincia',
    pje: 'Pasaje',
    pres: 'Presidente',
    prof: 'Profesor',
    psje: 'Pasaje',
    pte: 'Presidente',
    pto: 'Puerto',
    sgto: 'Sargento',
    sta: 'Santa',
    sto: 'Santo',
    tte: 'Teniente',
  }),
);

/** "RN40", "R.N. 40" or "RN A001". */
const ROUTE_NUMBER_PATTERN = /\bR\.?([NP])\.?\s*(?=[A-Z]?-?\d)/g;
const WORD_PATTERN = /([A-Za-zÀ-ÿ]+)(\.\s*)?/g;

/** Rewrites a name as it is pronounced. Full stops are dropped, since engines pause at them. */
export function expandAbbreviations(name: string): string {
  return name
    .replace(ROUTE_NUMBER_PATTERN, (_match, network: string) =>
      network === 'N' ? 'Ruta Nacional ' : 'Ruta Provincial ',
    )
    .replace(WORD_PATTERN, (_match, word: string, fullStop: string | undefined) => {
      const expandedWord = ABBREVIATIONS.get(word.toLowerCase()) ?? word;
      return fullStop ? `${expandedWord} ` : expandedWord;
    })
    .trim();
}

/** "Avenida San Martín, Ruta Nacional 40". It has at most one route number, said once. */
export function getSpokenRoadName({streetName = '', routeRef = ''}: RoadLabel): string | undefined {
  const name = expandAbbreviations(streetName);
  const routeName = expandAbbreviations(routeRef.split('/')[0]);
  const parts = name.includes(routeName) ? [name] : [name, routeName];
  return parts.filter(Boolean).join(', ') || undefined;
}
