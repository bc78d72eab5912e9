// The words that the tokenizer treats specially, in lower case and without accents. The index
// stores terms derived from them, so a change here needs a rebuilt pack.

const splitWords = (text: string) => text.trim().split(/\s+/);

/** Full words and their abbreviations or translations. An abbreviation may have two meanings. */
export const VARIANTS_BY_WORD: Record<string, string> = {
  aires: 'as',
  almirante: 'alte almte',
  arquitecto: 'arq',
  autopista: 'au aut autop',
  avenida: 'av avd avda ave avenue',
  barrio: 'bo',
  brigadier: 'brig',
  buenos: 'bs',
  bulevar: 'bv bvd bvar bvard blvd boulevard boulevar',
  calle: 'street st',
  camino: 'cno',
  capitan: 'cap',
  ciudad: 'cdad',
  comandante: 'cte cmte cdte',
  comodoro: 'cdro cmdro',
  cordoba: 'cba',
  coronel: 'cnel cnl',
  corrientes: 'ctes',
  diagonal: 'diag dg',
  doctor: 'dr',
  doctora: 'dra',
  escuela: 'esc',
  estacion: 'est',
  francisco: 'fco',
  general: 'gral grl',
  gobernador: 'gob gdor',
  hospital: 'hosp htal',
  ingeniero: 'ing',
  intendente: 'int',
  mariscal: 'mcal',
  mendoza: 'mza',
  monsenor: 'mons',
  nacional: 'nac national',
  neuquen: 'nqn',
  nuestra: 'ntra',
  parque: 'pque',
  pasaje: 'pje psje',
  plaza: 'pza',
  presbitero: 'pbro',
  presidente: 'pte pres pdte',
  provincia: 'pcia prov province',
  provincial: 'pcial prov',
  puente: 'pte',
  puerto: 'pto',
  republica: 'rep',
  ruta: 'rta route',
  santa: 'sta',
  santiago: 'sgo stgo',
  santo: 'sto',
  sargento: 'sgto',
  senora: 'sra',
  teniente: 'tte',
  universidad: 'univ',
  1: 'uno primero primera primo i',
  2: 'dos segundo segunda ii',
  3: 'tres tercero tercera iii',
  4: 'cuatro cuarto iv',
  5: 'cinco',
  6: 'seis',
  7: 'siete',
  8: 'ocho',
  9: 'nueve',
  10: 'diez',
  11: 'once',
  12: 'doce xii',
  13: 'trece',
  14: 'catorce',
  15: 'quince',
  16: 'dieciseis',
  17: 'diecisiete',
  18: 'dieciocho',
  19: 'diecinueve',
  20: 'veinte',
  21: 'veintiuno',
  22: 'veintidos',
  23: 'veintitres xxiii',
  24: 'veinticuatro',
  25: 'veinticinco',
  26: 'veintiseis',
  27: 'veintisiete',
  28: 'veintiocho',
  29: 'veintinueve',
  30: 'treinta',
  40: 'cuarenta',
  50: 'cincuenta',
  60: 'sesenta',
  septiembre: 'setiembre sept',
};

export const STOP_WORDS = splitWords('de del la las el los y e en al con the of and in at');

export const STREET_TYPES = splitWords(
  'avenida calle bulevar pasaje diagonal autopista autovia camino peatonal cortada',
);

export const TITLES = splitWords(`
  alferez almirante arquitecto brigadier cabo capitan cardenal comandante comisario comodoro
  concejal coronel diputado doctor doctora don dona fray general gobernador ingeniero intendente
  maestro mariscal mayor ministro monsenor obispo padre presbitero presidente profesor sargento
  senador subteniente teniente vicealmirante virrey
`);

/** Excludes first names that are as often a surname, such as Martín and Justo. */
export const FIRST_NAMES = splitWords(`
  adolfo agustin alberto alejandro alfredo alicia amancio andres angel anselmo antonio aristobulo
  arturo augusto bartolome bautista benito benjamin bernardino bernardo carlos cecilia cornelio
  cristobal dalmacio dardo diego domingo eduardo emilio enrique ernesto estanislao esteban eva
  evaristo facundo faustino federico felipe felix fernando florencio florentino francisco gabriel
  gaspar gervasio gregorio guillermo hector hipolito honorio ignacio jacinto jeronimo joaquin jorge
  jose juan juana julian julio leandro leopoldo lisandro lorenzo lucio luis manuel marcelo marcos
  maria mariano mario miguel nestor nicolas pablo pedro rafael ramon raul ricardo roberto rodolfo
  roque tomas torcuato vicente victor
`);

/** Words that say what kind of place a name refers to: "Teatro Colón" is also "Colón". */
export const DESCRIPTORS = splitWords(`
  aerodromo aeropuerto arroyo banco bar barrio basilica biblioteca bodega cafe camping cascada
  cataratas catedral cementerio centro cerro cine ciudad clinica club colegio cultural dique
  embalse escuela estacion estadio farmacia glaciar heladeria hospital hostel hosteria hotel
  iglesia internacional isla islas jardin lago laguna libreria mercado mirador monte monumento
  municipal museo nacional natural palacio panaderia parque parrilla parroquia pizzeria playa plaza
  plazoleta provincial puerto reserva restaurante rio sanatorio shopping supermercado teatro
  terminal universidad villa volcan
`);
