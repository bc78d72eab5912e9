import type {PoiCategory} from '@types';

/** What people call some provinces, towns and islands, by their name in OpenStreetMap. */
export const ALIASES_BY_PLACE_NAME = new Map([
  ['Buenos Aires', ['Baires', 'Bsas']],
  ['Comodoro Rivadavia', ['Comodoro']],
  ['Isla Gran Malvina', ['West Falkland']],
  ['Isla Soledad', ['East Falkland']],
  ['Islas Malvinas', ['Malvinas', 'Falkland Islands', 'Falklands']],
  ['Mar del Plata', ['Mardel', 'MDP', 'MDQ']],
  ['Puerto Argentino', ['Stanley']],
  ['San Carlos de Bariloche', ['Bariloche']],
  ['San Fernando del Valle de Catamarca', ['Catamarca']],
  ['San Miguel de Tucumán', ['Tucumán']],
  ['San Nicolás de los Arroyos', ['San Nicolás']],
  ['San Ramón de la Nueva Orán', ['Orán']],
  ['San Salvador de Jujuy', ['Jujuy']],
  ['Santa Fe de la Vera Cruz', ['Santa Fe']],
]);

export const FEDERAL_CAPITAL_ALIASES = [
  'CABA',
  'C.A.B.A.',
  'Capital',
  'Capital Federal',
  'Cap. Fed.',
];

/** Chains that are often mapped without a `brand` tag. Other brands are learnt from that tag. */
export const BRANDS_BY_CATEGORY: Partial<Record<PoiCategory, string[]>> = {
  fuel: ['YPF', 'Shell', 'Axion', 'Puma', 'Gulf', 'Refinor', 'ACA'],
  supermarket: ['Coto', 'Carrefour', 'Día', 'Disco', 'Jumbo', 'Vea', 'La Anónima', 'Changomás'],
  pharmacy: ['Farmacity'],
  fast_food: ["McDonald's", 'Burger King', 'Mostaza'],
  cafe: ['Starbucks', 'Havanna', 'Café Martínez', 'Bonafide'],
  ice_cream: ['Grido', 'Freddo'],
  bank: ['Banco Nación', 'Banco Provincia', 'Banco Galicia', 'Banco Macro', 'Santander', 'BBVA'],
};
