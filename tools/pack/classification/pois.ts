import type {PoiCategory} from '@types';

import type {OsmTags} from '../osm/types';
import {createTagClassifier, type TagValues} from './tagClassifier';

/** The tags of each category. When several categories match, the earliest applies. */
const TAGS_BY_CATEGORY: Record<PoiCategory, TagValues> = {
  aerodrome: {aeroway: ['aerodrome']},
  station: {railway: ['station', 'halt', 'tram_stop']},
  ferry_terminal: {amenity: ['ferry_terminal']},
  bus_station: {amenity: ['bus_station']},
  fuel: {amenity: ['fuel']},
  charging_station: {amenity: ['charging_station']},
  hospital: {amenity: ['hospital'], healthcare: ['hospital']},
  pharmacy: {amenity: ['pharmacy'], healthcare: ['pharmacy']},
  clinic: {amenity: ['clinic', 'doctors', 'dentist'], healthcare: ['clinic', 'centre', 'doctor']},
  veterinary: {amenity: ['veterinary']},
  hotel: {tourism: ['hotel', 'motel']},
  hostel: {tourism: ['hostel']},
  guest_house: {tourism: ['guest_house', 'apartment', 'chalet']},
  camp_site: {tourism: ['camp_site', 'caravan_site']},
  alpine_hut: {tourism: ['alpine_hut', 'wilderness_hut']},
  museum: {tourism: ['museum'], amenity: ['planetarium']},
  theatre: {amenity: ['theatre']},
  cinema: {amenity: ['cinema']},
  arts_centre: {amenity: ['arts_centre'], tourism: ['gallery']},
  winery: {craft: ['winery'], tourism: ['wine_cellar']},
  zoo: {tourism: ['zoo', 'aquarium']},
  restaurant: {amenity: ['restaurant', 'food_court']},
  cafe: {amenity: ['cafe']},
  bar: {amenity: ['bar', 'pub', 'biergarten', 'nightclub']},
  ice_cream: {amenity: ['ice_cream'], shop: ['ice_cream']},
  fast_food: {amenity: ['fast_food']},
  bakery: {shop: ['bakery', 'pastry']},
  supermarket: {shop: ['supermarket']},
  convenience: {shop: ['convenience', 'kiosk', 'general']},
  mall: {shop: ['mall', 'department_store']},
  marketplace: {amenity: ['marketplace']},
  books: {shop: ['books']},
  car_repair: {shop: ['car_repair']},
  tyres: {shop: ['tyres']},
  car_rental: {amenity: ['car_rental']},
  parking: {amenity: ['parking']},
  toll_booth: {barrier: ['toll_booth'], highway: ['toll_gantry']},
  border_control: {barrier: ['border_control']},
  bank: {amenity: ['bank']},
  atm: {amenity: ['atm']},
  bureau_de_change: {amenity: ['bureau_de_change']},
  police: {amenity: ['police']},
  fire_station: {amenity: ['fire_station']},
  post_office: {amenity: ['post_office']},
  townhall: {amenity: ['townhall']},
  embassy: {amenity: ['embassy'], office: ['diplomatic']},
  university: {amenity: ['university', 'college']},
  school: {amenity: ['school', 'kindergarten']},
  library: {amenity: ['library']},
  place_of_worship: {amenity: ['place_of_worship']},
  cemetery: {landuse: ['cemetery'], amenity: ['grave_yard']},
  toilets: {amenity: ['toilets']},
  drinking_water: {amenity: ['drinking_water']},
  national_park: {boundary: ['national_park']},
  nature_reserve: {leisure: ['nature_reserve'], boundary: ['protected_area']},
  park: {leisure: ['park']},
  garden: {leisure: ['garden']},
  stadium: {leisure: ['stadium']},
  sports_centre: {leisure: ['sports_centre', 'fitness_centre', 'golf_course']},
  peak: {natural: ['peak', 'volcano']},
  glacier: {natural: ['glacier']},
  waterfall: {waterway: ['waterfall']},
  beach: {natural: ['beach'], leisure: ['beach_resort']},
  river: {waterway: ['river', 'riverbank'], water: ['river', 'canal', 'stream']},
  lake: {natural: ['water'], landuse: ['reservoir']},
  monument: {historic: ['monument', 'memorial']},
  viewpoint: {tourism: ['viewpoint']},
  artwork: {tourism: ['artwork']},
  attraction: {
    tourism: ['attraction', 'theme_park', 'yes'],
    historic: ['ruins', 'archaeological_site', 'castle', 'fort'],
    man_made: ['lighthouse'],
  },
  information: {tourism: ['information']},
  shop: {shop: ['*']},
};

const classifier = createTagClassifier(TAGS_BY_CATEGORY);

/** `classifyPoi` returns undefined for an element that has none of these keys. */
export const POI_KEYS = classifier.keys;

export function classifyPoi(tags: OsmTags): PoiCategory | undefined {
  const category = classifier.classifyTags(tags);
  // Argentina's national parks are mapped as protected areas as often as with their own tag.
  return category === 'nature_reserve' && tags.name?.startsWith('Parque Nacional')
    ? 'national_park'
    : category;
}
