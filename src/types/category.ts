/** The POI categories of each group. Tiles, search and the UI share these identifiers. */
export const POI_CATEGORIES_BY_GROUP = {
  food: ['restaurant', 'cafe', 'bar', 'ice_cream', 'fast_food', 'bakery'],
  fuel: ['fuel', 'charging_station'],
  lodging: ['hotel', 'hostel', 'guest_house', 'camp_site', 'alpine_hut'],
  sights: [
    'attraction',
    'museum',
    'theatre',
    'monument',
    'artwork',
    'viewpoint',
    'arts_centre',
    'cinema',
    'winery',
  ],
  health: ['hospital', 'clinic', 'pharmacy', 'veterinary'],
  shopping: ['supermarket', 'convenience', 'mall', 'marketplace', 'books', 'shop'],
  nature: [
    'national_park',
    'nature_reserve',
    'park',
    'garden',
    'zoo',
    'peak',
    'glacier',
    'waterfall',
    'lake',
    'river',
    'beach',
    'stadium',
    'sports_centre',
  ],
  transport: ['station', 'aerodrome', 'ferry_terminal', 'bus_station'],
  motoring: ['car_repair', 'tyres', 'car_rental', 'parking', 'toll_booth', 'border_control'],
  civic: [
    'bank',
    'atm',
    'bureau_de_change',
    'police',
    'fire_station',
    'post_office',
    'townhall',
    'embassy',
    'university',
    'school',
    'library',
    'place_of_worship',
    'cemetery',
    'information',
    'toilets',
    'drinking_water',
  ],
} as const;

export const PLACE_CATEGORIES = [
  'province',
  'city',
  'town',
  'village',
  'hamlet',
  'neighbourhood',
  'island',
] as const;

export const ADDRESS_CATEGORIES = [
  'street',
  'avenue',
  'road',
  'address',
  'intersection',
  'milestone',
  'coordinates',
] as const;

export type PoiGroup = keyof typeof POI_CATEGORIES_BY_GROUP;
export type PoiCategory = (typeof POI_CATEGORIES_BY_GROUP)[PoiGroup][number];
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];
export type AddressCategory = (typeof ADDRESS_CATEGORIES)[number];
export type Category = PoiCategory | PlaceCategory | AddressCategory | 'bookmark';
