import {bookmarkScenes} from './bookmarkScenes';
import {exploreScenes} from './exploreScenes';
import {mapPackScenes} from './mapPackScenes';
import {mapScenes} from './mapScenes';
import {navigationScenes} from './navigationScenes';
import {searchScenes} from './searchScenes';
import {settingsScenes} from './settingsScenes';
import {trackerScenes} from './trackerScenes';
import {transitScenes} from './transitScenes';

export const allScenes = [
  ...bookmarkScenes,
  ...exploreScenes,
  ...mapScenes,
  ...mapPackScenes,
  ...navigationScenes,
  ...searchScenes,
  ...settingsScenes,
  ...trackerScenes,
  ...transitScenes,
];
