import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Station} from '@types';
import {getShortLineName, getShortStationName} from '@utils/transitNames';

/** Names two stations with their lines, which tell namesakes apart: "Retiro (C)", "Retiro (Mitre)". */
export function getStationPairText(index: TransitIndex, from: Station, to: Station) {
  const getText = ({name, lineIds}: Station) =>
    `${getShortStationName(name)} (${getShortLineName(index.getLine(lineIds[0]).name)})`;
  return {from: getText(from), to: getText(to)};
}
