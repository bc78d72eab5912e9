import {bookmarks} from './bookmarks';
import {category} from './category';
import {common} from './common';
import {explore} from './explore';
import {hotels} from './hotels';
import {map} from './map';
import {mapPack} from './mapPack';
import {navigation} from './navigation';
import {planner} from './planner';
import {routing} from './routing';
import {search} from './search';
import {settings} from './settings';
import {tracker} from './tracker';
import {transit} from './transit';
import {upgrade} from './upgrade';

export const es = {
  bookmarks,
  category,
  common,
  explore,
  hotels,
  map,
  mapPack,
  navigation,
  planner,
  routing,
  search,
  settings,
  tracker,
  transit,
  upgrade,
};
