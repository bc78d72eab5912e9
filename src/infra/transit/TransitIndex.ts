import type {LatLon, Station, TransitLine, TransitTopology} from '@types';

function getById<Item>(items: Map<string, Item>, parameterName: string, id: string): Item {
  const item = items.get(id);
  if (item === undefined) {
    throw new RangeError(`${parameterName} "${id}" is not in the transit network`);
  }
  return item;
}

/** Looks up the parts of a network by ID. */
export class TransitIndex {
  readonly lines: TransitLine[];
  readonly stations: Station[];
  private readonly linesById: Map<string, TransitLine>;
  private readonly stationsById: Map<string, Station>;
  private readonly interchangesByStationId: Map<string, string[]>;
  private readonly positionsByTrackKey: Map<string, LatLon[]>;

  constructor({lines, stations, interchanges, tracks}: TransitTopology) {
    this.lines = lines;
    this.stations = stations;
    this.linesById = new Map(lines.map(line => [line.id, line]));
    this.stationsById = new Map(stations.map(station => [station.id, station]));
    this.interchangesByStationId = new Map(
      interchanges.flatMap(stationIds => stationIds.map(id => [id, stationIds])),
    );
    this.positionsByTrackKey = new Map(
      tracks.map(({fromId, toId, positions}) => [`${fromId} ${toId}`, positions]),
    );
  }

  findLine(lineId: string): TransitLine | undefined {
    return this.linesById.get(lineId);
  }

  findStation(stationId: string): Station | undefined {
    return this.stationsById.get(stationId);
  }

  getLine(lineId: string): TransitLine {
    return getById(this.linesById, 'lineId', lineId);
  }

  getStation(stationId: string): Station {
    return getById(this.stationsById, 'stationId', stationId);
  }

  getStationLines(stationId: string): TransitLine[] {
    return this.getStation(stationId).lineIds.map(lineId => this.getLine(lineId));
  }

  /** Returns the IDs of the stations within reach on foot, `stationId` included. */
  getInterchangeIds(stationId: string): string[] {
    return this.interchangesByStationId.get(stationId) ?? [stationId];
  }

  /** Returns the track from one stop to the next, both included. */
  getTrack(fromId: string, toId: string): LatLon[] {
    const positions =
      this.positionsByTrackKey.get(`${fromId} ${toId}`) ??
      this.positionsByTrackKey.get(`${toId} ${fromId}`)?.toReversed() ??
      [];
    return [this.getStation(fromId), ...positions, this.getStation(toId)];
  }
}
