import {type BoundingBox, containsBox} from '../boundingBox';
import {classifyPoi} from '../classification/pois';
import {classifyRoad, ROAD_CLASSES} from '../classification/roads';
import type {OsmElement, OsmTags} from '../osm/types';

/** Monte Aymond, the Primera Angostura ferry, Cerro Sombrero, Onaisin and San Sebastián. */
const CORRIDOR_BOX: BoundingBox = [-69.9, -53.55, -68.55, -52.05];

const CORRIDOR_ROAD_CLASSES = new Set<string | undefined>([
  ...ROAD_CLASSES.slice(0, ROAD_CLASSES.indexOf('service') + 1),
  'ferry',
]);

function isFuelStation(tags: OsmTags = {}): boolean {
  return classifyPoi(tags) === 'fuel';
}

function isCorridorWay(tags: OsmTags = {}): boolean {
  return CORRIDOR_ROAD_CLASSES.has(classifyRoad(tags)?.roadClass) || isFuelStation(tags);
}

/**
 * Selects, from the blocks of Chile's extract, the roads and the ferry that link the mainland to
 * Tierra del Fuego, with their nodes and the fuel stations. Nodes must precede ways, as they do in
 * every published extract.
 */
export function selectCorridorElements(blocks: Iterable<OsmElement[]>): OsmElement[] {
  const nodesById = new Map<number, OsmElement>();
  const selectedElements = new Set<OsmElement>();
  for (const block of blocks) {
    for (const element of block) {
      if (element.type === 'node') {
        if (containsBox(CORRIDOR_BOX, [element.lon, element.lat, element.lon, element.lat])) {
          nodesById.set(element.id, element);
          if (isFuelStation(element.tags)) {
            selectedElements.add(element);
          }
        }
      } else if (element.type === 'way' && isCorridorWay(element.tags)) {
        const nodes = element.refs.flatMap(ref => nodesById.get(ref) ?? []);
        if (nodes.length >= 2) {
          [...nodes, element].forEach(selected => selectedElements.add(selected));
        }
      }
    }
  }
  return [...selectedElements];
}
