import type {TFunction} from 'i18next';

import type {TransitLine} from '@types';
import {getShortLineName} from '@utils/transitNames';

/** "Línea D" is translated. A proper name, such as "Tren de la Costa", is not. */
export function getLineTitle({name}: TransitLine, t: TFunction): string {
  const shortName = getShortLineName(name);
  return shortName === name ? name : t('transit.lineTitle', {name: shortName});
}

export function getLinesText(lines: TransitLine[], t: TFunction): string {
  return lines.map(line => getLineTitle(line, t)).join(', ');
}

/** "towards Ezeiza, Bosques or Alejandro Korn". */
export function getDirectionText(headsigns: string[], t: TFunction): string {
  const termini = [headsigns.slice(0, -1).join(', '), headsigns.at(-1)]
    .filter(Boolean)
    .join(t('transit.terminusSeparator'));
  return termini && t('transit.towards', {termini});
}

export function getTransferText(fromLine: TransitLine, toLine: TransitLine, t: TFunction): string {
  if (fromLine === toLine) {
    return t('transit.trip.changeTrains');
  }
  const name = getShortLineName(toLine.name);
  return t(`transit.trip.${name === toLine.name ? 'changeToService' : 'changeToLine'}`, {name});
}
