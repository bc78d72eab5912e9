import Flatbush from 'flatbush';

import type {LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM, offsetPosition} from '@utils/geo';

import {isInhabited, isSettlement} from './areas';
import {PolygonIndex} from './PolygonIndex';
import {getCellKey} from './StreetGrid';
import type {Area, Feature, Region} from './types';

const CANDIDATE_COUNT = 8;
/** A generalized boundary can leave a port or a riverside town this far outside its province. */
const BOUNDARY_TOLERANCE_M = 1_000;
/** How much a settlement's radius shrinks beyond its own outline or department. */
const OUTSIDE_RADIUS_RATIO = 1 / 3;

type NeighborFinder = (position: LatLon) => Area[];

function createNeighborFinder(areas: readonly Area[]): NeighborFinder {
  if (areas.length === 0) {
    return () => [];
  }
  const index = new Flatbush(areas.length);
  areas.forEach(({position}) => index.add(position.lon, position.lat));
  index.finish();
  return ({lat, lon}) =>
    index.neighbors(lon, lat, CANDIDATE_COUNT).map(areaIndex => areas[areaIndex]);
}

function findSmallest(areas: readonly Area[], category: Area['category']): Area | undefined {
  return findMinimum(areas, area => (area.category === category ? area.radiusM : Infinity));
}

/** Assigns positions to regions: by outline where one is mapped, otherwise by the nearest node. */
export class RegionLocator {
  private readonly regionsByKey = new Map<string, Region>();
  private readonly estimatesByCell = new Map<number, {key: string; region: Region}[]>();
  private readonly parentsByArea = new Map<Area, Pick<Region, 'department' | 'province'>>();
  private readonly provincesByName: Map<string | undefined, Area>;
  private readonly outlineIndex: PolygonIndex<Area>;
  private readonly findCities: NeighborFinder;
  private readonly findTowns: NeighborFinder;
  private readonly findNeighbourhoods: NeighborFinder;

  constructor(areas: readonly Area[]) {
    const selectAreas = (...categories: Area['category'][]) =>
      areas.filter(area => categories.includes(area.category) && isInhabited(area));
    this.provincesByName = new Map(selectAreas('province').map(area => [area.name, area]));
    this.outlineIndex = new PolygonIndex(
      areas.filter(area => area.category !== 'island' && isInhabited(area)),
    );
    // Separate indexes keep a city among the candidates when many smaller places are nearer.
    [this.findCities, this.findTowns, this.findNeighbourhoods] = [
      selectAreas('city'),
      selectAreas('town', 'village', 'hamlet'),
      selectAreas('neighbourhood').filter(({polygons}) => !polygons),
    ].map(createNeighborFinder);
  }

  getRegions(): Region[] {
    return [...this.regionsByKey.values()];
  }

  locatePosition(position: LatLon, tags?: Feature['tags']): Region {
    const outlines = this.outlineIndex.findContainingItems(position);
    const taggedProvince = this.provincesByName.get(tags?.['is_in:state']);
    // The nearest node is only an estimate, so positions in one cell and the same outlines share it.
    const estimates = getOrCreate(this.estimatesByCell, getCellKey(position), () => []);
    const key = outlines.reduce((ids, {id}) => `${ids} ${id}`, taggedProvince?.name ?? '');
    let estimate = estimates.find(candidate => candidate.key === key);
    if (!estimate) {
      estimate = {key, region: this.estimateRegion(position, outlines, taggedProvince)};
      estimates.push(estimate);
    }
    return estimate.region;
  }

  /** Returns the region of a place itself, which is never inside a smaller or equal one. */
  locateArea(area: Area): Region {
    if (area.category === 'province') {
      return this.getRegion({province: area});
    }
    if (isSettlement(area) || area.category === 'department') {
      return this.getRegion({
        ...this.getParents(area),
        locality: isSettlement(area) ? area : undefined,
      });
    }
    const region = this.locatePosition(area.position, area.tags);
    return this.getRegion({...region, neighbourhood: undefined});
  }

  /** Returns the first of `regions`, without its neighbourhood unless all of them share it. */
  getCommonRegion([first, ...others]: readonly Region[]): Region {
    const isShared = others.every(({neighbourhood}) => neighbourhood === first.neighbourhood);
    return isShared ? first : this.getRegion({...first, neighbourhood: undefined});
  }

  private getRegion({neighbourhood, locality, department, province}: Omit<Region, 'id'>): Region {
    const key = `${neighbourhood?.id} ${locality?.id} ${department?.id} ${province?.id}`;
    const id = this.regionsByKey.size;
    return getOrCreate(this.regionsByKey, key, () => ({
      id,
      neighbourhood,
      locality,
      department,
      province,
    }));
  }

  private getParents(area: Area): Pick<Region, 'department' | 'province'> {
    return getOrCreate(this.parentsByArea, area, () => {
      const outlines = this.outlineIndex.findContainingItems(area.position);
      return {
        department: findSmallest(outlines, 'department'),
        province:
          findSmallest(outlines, 'province') ??
          this.provincesByName.get(area.tags['is_in:state']) ??
          this.findAdjacentProvince(area.position),
      };
    });
  }

  private findAdjacentProvince(position: LatLon): Area | undefined {
    const outlines = [0, 90, 180, 270].flatMap(bearingDeg =>
      this.outlineIndex.findContainingItems(
        offsetPosition(position, bearingDeg, BOUNDARY_TOLERANCE_M),
      ),
    );
    return findSmallest(outlines, 'province');
  }

  private estimateRegion(position: LatLon, outlines: Area[], taggedProvince?: Area): Region {
    const department = findSmallest(outlines, 'department');
    const province = findSmallest(outlines, 'province') ?? taggedProvince;
    const locality =
      findMinimum(outlines.filter(isSettlement), ({radiusM}) => radiusM) ??
      this.findNearestSettlement(position, {department, province});
    const neighbourhood =
      findSmallest(outlines, 'neighbourhood') ??
      findMinimum(
        this.findNeighbourhoods(position),
        area => getDistanceM(position, area.position) / area.radiusM,
        1,
      );
    return this.getRegion({
      neighbourhood,
      locality,
      department,
      province: province ?? (locality && this.getParents(locality).province),
    });
  }

  private findNearestSettlement(
    position: LatLon,
    {department, province}: Pick<Region, 'department' | 'province'>,
  ): Area | undefined {
    const settlements = [...this.findCities(position), ...this.findTowns(position)];
    const inProvince = settlements.filter(area => this.getParents(area).province === province);
    return findMinimum(province && inProvince.length > 0 ? inProvince : settlements, area => {
      const isOutside = area.polygons || this.getParents(area).department !== department;
      const radiusM = area.radiusM * (isOutside ? OUTSIDE_RADIUS_RATIO : 1);
      const distanceM = getDistanceM(position, area.position);
      // Within its radius, a settlement costs under 1; beyond, the distance to its edge.
      return distanceM < radiusM ? distanceM / radiusM : 1 + distanceM - radiusM;
    });
  }
}
