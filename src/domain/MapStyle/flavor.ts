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
  landcover: NonNullable<Flavor['landcover']>;
  extras: {
    wetland: string;
    foreignLand: string;
    river: string;
    glacierOutline: string;
    parkOutline: string;
    peak: string;
    trunk: string;
    trunkCasing: string;
    /** Road colours at low zoom, where a road is a single thin line with no casing. */
    distantTrunk: string;
    distantPrimary: string;
    distantMinor: string;
    unpaved: string;
    unpavedCasing: string;
    path: string;
    shield: string;
    shieldText: string;
    buildingOutline: string;
    route: string;
    routeCasing: string;
    routeTravelled: string;
    track: string;
  };
}
