const LABEL_FIELDS = {kind: 'String', name: 'String', min_zoom: 'Number'} as const;

/** The fields of each layer, with their TileJSON types. docs/map-pack.md lists their values. */
export const FIELDS_BY_LAYER = {
  earth: LABEL_FIELDS,
  water: {...LABEL_FIELDS, 'name:en': 'String'},
  landcover: {kind: 'String'},
  landuse: {kind: 'String'},
  buildings: {kind: 'String', addr_housenumber: 'String'},
  roads: {
    kind: 'String',
    kind_detail: 'String',
    name: 'String',
    shield_text: 'String',
    network: 'String',
    surface: 'String',
    oneway: 'String',
    service: 'String',
    is_link: 'Boolean',
    is_bridge: 'Boolean',
    is_tunnel: 'Boolean',
  },
  boundaries: {kind: 'String', kind_detail: 'Number'},
  transit: {kind: 'String', name: 'String', ref: 'String', color: 'String'},
  places: {
    ...LABEL_FIELDS,
    'name:en': 'String',
    kind_detail: 'String',
    capital: 'String',
    population: 'Number',
    population_rank: 'Number',
    sort_key: 'Number',
  },
  pois: {...LABEL_FIELDS, elevation: 'Number', is_transit: 'Boolean'},
} as const;

interface ValueByFieldType {
  String: string;
  Number: number;
  /** The style tests a flag for presence, so a false flag is left out. */
  Boolean: true;
}

type Properties<Fields extends Record<string, keyof ValueByFieldType>> = {
  [Field in keyof Fields]?: ValueByFieldType[Fields[Field]];
};

export type LayerName = keyof typeof FIELDS_BY_LAYER;
export type LayerProperties<Name extends LayerName> = Properties<(typeof FIELDS_BY_LAYER)[Name]>;
