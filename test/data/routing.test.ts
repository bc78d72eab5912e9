import {createRoutingService} from '@domain/Routing/routingService';
import {getBearingDeg, offsetPosition, projectOntoSegment} from '@utils/geo';

import {openPbfFile, readPbfBlocks} from '../../tools/pack/osm/pbfFile';
import {getDataPath, openDataPack, readDataTable} from '../support/testData';
import {buildRoutingDatabase} from '../support/testGraph';

describe('the country', () => {
  const {routingService} = openDataPack();
  const references = readDataTable('routes.tsv').flatMap(row => {
    const from = {lat: Number(row.from_lat), lon: Number(row.from_lon)};
    const to = {lat: Number(row.to_lat), lon: Number(row.to_lon)};
    const reference = {mode: row.mode, distanceM: Number(row.distance_km) * 1000};
    return [
      {...reference, name: row.name, from, to},
      {...reference, name: `${row.name}, reversed`, from: to, to: from},
    ];
  });

  it.each(references)('$name is within 8% of Routino', async ({mode, from, to, distanceM}) => {
    const route = await routingService.findRoute({mode, from, to});

    expect(Math.abs(route.distanceM / distanceM - 1)).toBeLessThan(0.08);
  });

  it('goes from Río Gallegos to Ushuaia by one ferry between two borders', async () => {
    const {steps} = await routingService.findRoute({
      mode: 'car',
      from: {lat: -51.623, lon: -69.2168},
      to: {lat: -54.8019, lon: -68.303},
    });

    expect(steps.filter(step => step.border || step.ferry)).toMatchObject([
      {border: true},
      {ferry: true},
      {border: true},
    ]);
  });
});

describe('the turn restrictions of Ramos Mejía', () => {
  /** Each turn is probed from and to this far along its roads. */
  const PROBE_OFFSET_M = 5;
  const ON_LINE_TOLERANCE_M = 2;

  const file = openPbfFile(getDataPath('ramos-mejia.osm.pbf'));
  const elements = [...readPbfBlocks(file, () => {})].flat();
  const elementsByKey = new Map(elements.map(element => [element.type + element.id, element]));
  const roads = elements.filter(({type, tags}) => type === 'way' && tags?.highway);
  const getNode = id => elementsByKey.get(`node${id}`);
  const getNodeIds = element => element.refs ?? [element.id];

  function getNeighborIds({refs}, nodeId) {
    return refs.filter((_, index) => refs[index - 1] === nodeId || refs[index + 1] === nodeId);
  }

  function getProbe(nodeId, neighborId) {
    const bearingDeg = getBearingDeg(getNode(nodeId), getNode(neighborId));
    return offsetPosition(getNode(nodeId), bearingDeg, PROBE_OFFSET_M);
  }

  /** Reads a relation without the builder's code. A relation with a missing member has no turns. */
  function listForbiddenTurns({id, members, tags}) {
    const getMembers = role =>
      members
        .filter(member => member.role === role)
        .map(({type, ref}) => elementsByKey.get(type + ref));
    const [[fromWay], vias, [toWay]] = ['from', 'via', 'to'].map(getMembers);
    if (!fromWay || !toWay || vias.length === 0 || vias.includes(undefined)) {
      return [];
    }
    const viaIds = vias.flatMap(getNodeIds);
    const entryId = fromWay.refs.find(ref => viaIds.includes(ref));
    const exitId = toWay.refs.find(ref => viaIds.includes(ref));
    const forbiddenWays = tags.restriction.startsWith('no_')
      ? [toWay]
      : roads.filter(way => way !== toWay && way !== fromWay);
    const from = getProbe(entryId, getNeighborIds(fromWay, entryId)[0]);
    return forbiddenWays
      .flatMap(way => getNeighborIds(way, exitId))
      .map(neighborId => {
        const to = getProbe(exitId, neighborId);
        const viaLines = vias.map(via => getNodeIds(via).map(getNode));
        return {
          id,
          from,
          to,
          lines: [[from, getNode(entryId)], ...viaLines, [getNode(exitId), to]],
        };
      });
  }

  function isOnLine(point, line) {
    return line
      .slice(1)
      .some(
        (end, index) => projectOntoSegment(point, line[index], end).distanceM < ON_LINE_TOLERANCE_M,
      );
  }

  /** Returns the relations for which a route between the probes never leaves the forbidden turn. */
  async function findViolatedIds(graphElements) {
    const service = createRoutingService({routingDatabase: buildRoutingDatabase(graphElements)});
    const turns = elements.filter(({tags}) => tags?.restriction).flatMap(listForbiddenTurns);
    const violatedIds = new Set();
    for (const {id, from, to, lines} of turns) {
      const [{value: route}] = await Promise.allSettled([
        service.findRoute({mode: 'car', from, to}),
      ]);
      const joinsProbes = route?.gaps.every(gap => gap.distanceM < ON_LINE_TOLERANCE_M);
      if (joinsProbes && route.polyline.every(point => lines.some(line => isOnLine(point, line)))) {
        violatedIds.add(id);
      }
    }
    return [...violatedIds];
  }

  it('are violated by no route', async () => {
    expect(await findViolatedIds(elements)).toEqual([]);
  });

  it('are violated by a graph built without them, which shows that the probes work', async () => {
    const violatedIds = await findViolatedIds(elements.filter(({type}) => type !== 'relation'));

    // Of the 131 relations, 19 have a member outside the extract.
    expect(violatedIds.length).toBeGreaterThan(100);
  });
});
