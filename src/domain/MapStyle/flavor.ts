import type {Flavor} from '@protomaps/basemaps';

import type {ColorScheme} from '@types';

/** Font stack names, which are also the directory names of the bundled glyphs. */
export const MAP_FONTS = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-SemiBold',
  italic: 'NotoSans-Italic',
};

/** A Protomaps palette, plus the colours of the layers and overlays that Protomaps lacks. */
export interface MapFlavor extends Flavor {
  colorScheme: ColorScheme;
  extras: {
    wetland: string;
    buildingOutline: string;
    route: string;
    routeCasing: string;
    routeTravelled: string;
    track: string;
  };
}
