import Flatbush from 'flatbush';

import type {LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM, offsetPosition} from '@utils/geo';

import {isInhabited, isSettlement} from './areas';
import {getOrCreate} from './collections';
import {PolygonIndex} from './PolygonIndex';
import {getCellKey} from './StreetGrid';
import type {Area, Feature, Region} from './types';

const CANDIDATE_COUNT = 8;
/** A generalized boundary can leave a port or a riverside town this far outside its province. */
const BOUNDARY_TOLERANCE_M = 1_000;
/** How much a settlement's radius shrinks beyond its own outline or department. */
const OUTSIDE_RADIUS_RATIO = 1 / 3;

function createNeighborFinder(areas: readonly Area[]): (position: LatLon) => Area[] {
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
  private readonly neighborsByCell = new Map<number, Area[]>();
  private readonly parentsByArea = new Map<Area, Pick<Region, 'department' | 'province'>>();
  private readonly provincesByName: Map<string | undefined, Area>;
  private readonly outlineIndex: PolygonIndex<Area>;
  private readonly neighborFinders;

  constructor(areas: readonly Area[]) {
    const selectAreas = (...categories: Area['category'][]) =>
      areas.filter(area => categories.includes(area.category) && isInhabited(area));
    this.provincesByName = new Map(selectAreas('province').map(area => [area.name, area]));
    this.outlineIndex = new PolygonIndex(areas.filter(({category}) => category !== 'island'));
    // Separate indexes keep a city among the candidates when many smaller places are nearer.
    this.neighborFinders = [
      selectAreas('city'),
      selectAreas('town', 'village', 'hamlet'),
      selectAreas('neighbourhood').filter(({polygons}) => !polygons),
    ].map(createNeighborFinder);
  }

  getRegions(): Region[] {
    return [...this.regionsByKey.values()];
  }

  locatePosition(position: LatLon, tags: Feature['tags'] = {}): Region {
    const outlines = this.outlineIndex.findContainingItems(position);
    const department = findSmallest(outlines, 'department');
    const province =
      findSmallest(outlines, 'province') ?? this.provincesByName.get(tags['is_in:state']);
    const locality =
      findMinimum(outlines.filter(isSettlement), ({radiusM}) => radiusM) ??
      this.findNearestSettlement(position, {department, province});
    const neighbourhood =
      findSmallest(outlines, 'neighbourhood') ?? this.findNearestNeighbourhood(position);
    return this.getRegion({
      neighbourhood,
      locality,
      department,
      province: province ?? (locality && this.getParents(locality).province),
    });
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

  private findNeighbors(position: LatLon): Area[] {
    return getOrCreate(this.neighborsByCell, getCellKey(position), () =>
      this.neighborFinders.flatMap(findNeighbors => findNeighbors(position)),
    );
  }

  private findNearestSettlement(
    position: LatLon,
    {department, province}: Pick<Region, 'department' | 'province'>,
  ): Area | undefined {
    const settlements = this.findNeighbors(position).filter(isSettlement);
    const inProvince = settlements.filter(area => this.getParents(area).province === province);
    return findMinimum(province && inProvince.length > 0 ? inProvince : settlements, area => {
      const isOutside = area.polygons || this.getParents(area).department !== department;
      const radiusM = area.radiusM * (isOutside ? OUTSIDE_RADIUS_RATIO : 1);
      const distanceM = getDistanceM(position, area.position);
      // Within its radius, a settlement costs under 1; beyond, the distance to its edge.
      return distanceM < radiusM ? distanceM / radiusM : 1 + distanceM - radiusM;
    });
  }

  private findNearestNeighbourhood(position: LatLon): Area | undefined {
    return findMinimum(
      this.findNeighbors(position).filter(({category}) => category === 'neighbourhood'),
      area => getDistanceM(position, area.position) / area.radiusM,
      1,
    );
  }
}
