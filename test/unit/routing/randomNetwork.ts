import {randomLcg} from 'd3-random';

import type {OsmElement} from '../../../tools/pack/osm/types';

const SPACING_DEG = 0.002;
const ORIGIN = {lat: -35, lon: -66};
const ROAD_TAGS = [
  ...Array(8).fill({highway: 'residential'}),
  {highway: 'residential', oneway: 'yes'},
  {highway: 'residential', oneway: '-1'},
  {highway: 'primary', name: 'Mitre', surface: 'asphalt'},
  {highway: 'secondary'},
  {highway: 'trunk', surface: 'gravel'},
  {highway: 'trunk', surface: 'gravel', toll: 'yes'},
  {highway: 'motorway', toll: 'yes', maxspeed: '130'},
  {highway: 'service', access: 'private'},
  {highway: 'footway'},
];
const FERRY_TAGS = {route: 'ferry', motorcar: 'yes'};
const BARRIERS = ['bollard', 'gate', 'toll_booth', 'border_control', 'wall'];

export function getNetworkPosition(x: number, y: number) {
  return {lat: ORIGIN.lat + y * SPACING_DEG, lon: ORIGIN.lon + x * SPACING_DEG};
}

/** A distorted grid of every kind of road, barrier and restriction, cut by a river with ferries. */
export function createRandomNetwork(seed: number, size: number): OsmElement[] {
  const random = randomLcg(seed);
  const pickItem = items => items[Math.floor(random() * items.length)];

  const nodes = Array.from({length: size * size}, (_, id) => ({
    type: 'node',
    id,
    ...getNetworkPosition((id % size) + random() * 0.7, Math.floor(id / size) + random() * 0.7),
    tags: random() < 0.04 ? {barrier: pickItem(BARRIERS)} : undefined,
  }));

  const ways = nodes
    .flatMap(({id}) => [
      (id + 1) % size > 0 && [id, id + 1],
      id + size < nodes.length && [id, id + size],
    ])
    .filter(refs => refs && random() < 0.9)
    .map((refs, id) => {
      const crossesRiver = refs[0] % size === 2 && refs[1] % size === 3;
      return {
        type: 'way',
        id,
        refs,
        tags: crossesRiver && id > 8 ? FERRY_TAGS : pickItem(ROAD_TAGS),
      };
    });

  const pickNextWay = way => way && pickItem(ways.filter(({refs}) => refs[0] === way.refs[1]));
  const relations = ways.flatMap(from => {
    const next = random() < 0.2 && pickNextWay(from);
    const hasViaWay = random() < 0.5;
    const to = hasViaWay ? pickNextWay(next) : next;
    if (!to) {
      return [];
    }
    const members = [
      {type: 'way', ref: from.id, role: 'from'},
      {type: hasViaWay ? 'way' : 'node', ref: hasViaWay ? next.id : from.refs[1], role: 'via'},
      {type: 'way', ref: to.id, role: 'to'},
    ];
    const restriction = pickItem(['no_straight_on', 'only_straight_on']);
    return {type: 'relation', id: from.id, members, tags: {type: 'restriction', restriction}};
  });

  return [...nodes, ...ways, ...relations];
}
