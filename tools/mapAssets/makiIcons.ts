import {readFileSync} from 'node:fs';

import {DOMParser} from '@xmldom/xmldom';

import type {PoiCategory} from '@types';

const MAKI_SIZE = 15;

export const MAKI_ICON_BY_CATEGORY: Record<PoiCategory, string> = {
  restaurant: 'restaurant',
  cafe: 'cafe',
  bar: 'bar',
  ice_cream: 'ice-cream',
  fast_food: 'fast-food',
  bakery: 'bakery',
  fuel: 'fuel',
  charging_station: 'charging-station',
  hotel: 'lodging',
  hostel: 'lodging',
  guest_house: 'lodging',
  camp_site: 'campsite',
  alpine_hut: 'shelter',
  attraction: 'star',
  museum: 'museum',
  theatre: 'theatre',
  monument: 'monument',
  artwork: 'art-gallery',
  viewpoint: 'viewpoint',
  arts_centre: 'art-gallery',
  cinema: 'cinema',
  winery: 'alcohol-shop',
  hospital: 'hospital',
  clinic: 'doctor',
  pharmacy: 'pharmacy',
  veterinary: 'veterinary',
  supermarket: 'grocery',
  convenience: 'convenience',
  mall: 'shop',
  marketplace: 'shop',
  books: 'library',
  shop: 'shop',
  national_park: 'park-alt1',
  nature_reserve: 'park-alt1',
  park: 'park',
  garden: 'garden',
  zoo: 'zoo',
  peak: 'mountain',
  glacier: 'mountain',
  waterfall: 'waterfall',
  lake: 'water',
  river: 'water',
  beach: 'beach',
  stadium: 'soccer',
  sports_centre: 'pitch',
  station: 'rail',
  aerodrome: 'airport',
  ferry_terminal: 'ferry',
  bus_station: 'bus',
  car_repair: 'car-repair',
  tyres: 'car-repair',
  car_rental: 'car-rental',
  parking: 'parking',
  toll_booth: 'toll',
  border_control: 'lift-gate',
  bank: 'bank',
  atm: 'bank',
  bureau_de_change: 'bank',
  police: 'police',
  fire_station: 'fire-station',
  post_office: 'post',
  townhall: 'town-hall',
  embassy: 'embassy',
  university: 'college',
  school: 'school',
  library: 'library',
  place_of_worship: 'place-of-worship',
  cemetery: 'cemetery',
  information: 'information',
  toilets: 'toilet',
  drinking_water: 'drinking-water',
};

/** The path elements of a Maki icon, in a box of side 1 around the origin. */
export function drawMakiIcon(name: string): string {
  const svg = readFileSync(require.resolve(`@mapbox/maki/icons/${name}.svg`), 'utf8');
  const paths = new DOMParser().parseFromString(svg, 'image/svg+xml').getElementsByTagName('path');
  const transform = `translate(-0.5 -0.5) scale(${1 / MAKI_SIZE})`;
  return `<g transform="${transform}">${Array.from(paths).join('')}</g>`;
}
