import {colord, extend} from 'colord';
import namesPlugin from 'colord/plugins/names';

import type {TransitLine} from '@types';
import {groupLinkedItems, removeDuplicates} from '@utils/collections';
import {getShortLineName} from '@utils/transitNames';

import type {CityRoutes} from './cities';
import {createIdGenerator, createSlug} from './ids';
import type {OsmRoute} from './osmRoutes';

extend([namesPlugin]);

export interface OsmLine extends Omit<TransitLine, 'routes'> {
  osmRoutes: OsmRoute[];
}

/** Legible on both themes. OSM gives all the lines of Trenes Argentinos one brand colour. */
const COLORS_BY_LINE_NAME = new Map([
  ['Línea A', '#27B0E3'],
  ['Línea B', '#D9262E'],
  ['Línea C', '#1D55B3'],
  ['Línea D', '#00835F'],
  ['Línea E', '#7A2E96'],
  ['Línea H', '#FBC916'],
  ['Línea Belgrano Norte', '#D6403A'],
  ['Línea Belgrano Sur', '#4FA83D'],
  ['Línea Mitre', '#8458C9'],
  ['Línea Roca', '#1C6FD1'],
  ['Línea San Martín', '#14A89B'],
  ['Línea Sarmiento', '#37BBED'],
  ['Línea Urquiza', '#E8A013'],
]);
const FALLBACK_COLORS = ['#C9357F', '#9A6532', '#5F7490', '#E4702A', '#8C9A1B', '#4E5BD4'];

/** "Ferrocarril General Roca: Temperley → Haedo" belongs to "Línea Roca". */
function getLineName({tags, master, stops}: OsmRoute): string {
  if (tags.route === 'subway' && tags.ref) {
    return `Línea ${tags.ref}`;
  }
  const [name] = (master?.tags.name ?? tags.name ?? '').split(/\s*[:(]/);
  if (name && !/→|[-=]>/.test(name)) {
    return name.replace(/^(L[ií]nea|Ferrocarril|FC) (General )?/i, 'Línea ');
  }
  const termini = [stops[0].name, stops[stops.length - 1].name].sort();
  return tags.ref ? `Línea ${tags.ref}` : termini.join(' – ');
}

function isSameLine(first: OsmRoute, second: OsmRoute): boolean {
  const hasSameMaster = first.master !== undefined && first.master === second.master;
  const hasSameRef = first.tags.ref !== undefined && first.tags.ref === second.tags.ref;
  const hasSameName = createSlug(getLineName(first)) === createSlug(getLineName(second));
  return first.mode === second.mode && (hasSameMaster || hasSameRef || hasSameName);
}

function getInitials(name: string): string {
  const capitals = getShortLineName(name).match(/\p{Lu}/gu) ?? [name[0].toUpperCase()];
  return capitals.slice(0, 3).join('');
}

/** Prefers the mapped colour, unless another line of the city has it. */
function chooseColor(osmRoutes: OsmRoute[], usedColors: string[]): string {
  const mappedColors = osmRoutes
    .map(({tags}) => colord(tags.colour ?? ''))
    .filter(color => color.isValid())
    .map(color => color.alpha(1).toHex().toUpperCase());
  const candidates = [...mappedColors, ...FALLBACK_COLORS];
  return candidates.find(color => !usedColors.includes(color)) ?? candidates[0];
}

/** Subway lines come first, then in order of name. */
export function groupRoutesByLine(city: CityRoutes): OsmLine[] {
  const groups = groupLinkedItems(city.routes, isSameLine)
    .map(osmRoutes => {
      const mainRoute = osmRoutes.find(route => route.master) ?? osmRoutes[0];
      return {osmRoutes, name: getLineName(mainRoute), mode: mainRoute.mode};
    })
    .sort(
      (first, second) =>
        second.mode.localeCompare(first.mode) || first.name.localeCompare(second.name, 'es'),
    );
  const generateId = createIdGenerator();
  const usedColors = groups.flatMap(({name}) => COLORS_BY_LINE_NAME.get(name) ?? []);

  return groups.map(({osmRoutes, name, mode}) => {
    const [ref = getInitials(name), ...altRefs] = removeDuplicates([
      ...osmRoutes.flatMap(({master}) => master?.tags.ref || []),
      ...osmRoutes.flatMap(({tags}) => tags.ref || []),
    ]);
    const color = COLORS_BY_LINE_NAME.get(name) ?? chooseColor(osmRoutes, usedColors);
    usedColors.push(color);
    return {id: generateId(ref), cityId: city.id, ref, altRefs, name, color, mode, osmRoutes};
  });
}
