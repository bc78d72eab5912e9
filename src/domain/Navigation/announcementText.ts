import type {TFunction} from 'i18next';

import type {Formatter} from '@i18n/formatter';
import type {Language, Step} from '@types';
import {getCompassPoint} from '@utils/compassPoint';

import {describeStep, type StepText} from '../Routing/stepText';
import type {Announcement, ContinueAnnouncement, ManeuverAnnouncement} from './navigationTypes';
import {expandAbbreviations, getSpokenRoadName} from './spokenNames';

const SHORT_UNIT_ROUNDING = 50;
/** From this many kilometres or miles, a distance is spoken as a whole number. */
const MIN_WHOLE_LONG_VALUE = 3;

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** "150 metres", "2 kilometres", "500 feet" or "0.3 miles". */
function formatSpokenDistance(distanceM: number, t: TFunction, formatter: Formatter): string {
  const {shortUnit, shortUnitM, longUnit, longUnitM} = formatter.unitSystem;
  const shortValue = Math.round(distanceM / shortUnitM / SHORT_UNIT_ROUNDING) * SHORT_UNIT_ROUNDING;
  if (shortValue < 1000) {
    return `${shortValue} ${t(`navigation.unit.${shortUnit}`)}`;
  }
  const exactValue = distanceM / longUnitM;
  const longValue =
    exactValue < MIN_WHOLE_LONG_VALUE ? Math.round(exactValue * 10) / 10 : Math.round(exactValue);
  if (longValue === 1) {
    return t(`navigation.speech.singleUnit.${longUnit}`);
  }
  // Some engines read the "1.200" of es-AR as a decimal, so whole numbers are not grouped.
  const value = Number.isInteger(longValue) ? longValue : formatter.formatNumber(longValue, 1);
  return `${value} ${t(`navigation.unit.${longUnit}`)}`;
}

function describeSpokenStep(step: Step, language: Language): StepText {
  const streetName = step.ferry || step.border ? undefined : getSpokenRoadName(step);
  const toward = step.toward && expandAbbreviations(step.toward);
  return describeStep({...step, streetName, routeRef: undefined, toward}, language);
}

function formatManeuver(
  {step, distanceM, chainedSteps}: ManeuverAnnouncement,
  t: TFunction,
  formatter: Formatter,
): string {
  const chainedInstructions = chainedSteps.map(chainedStep => {
    const {action, sentence} = describeSpokenStep(chainedStep, formatter.language);
    // In advance, a second street name would run into the announcement at the turn.
    return t('navigation.speech.then', {
      instruction: lowerFirstLetter(distanceM === null ? sentence : action),
    });
  });
  const {sentence} = describeSpokenStep(step, formatter.language);
  const instruction = [sentence, ...chainedInstructions].join(', ');
  if (distanceM === null) {
    return instruction;
  }
  return t('navigation.speech.inDistance', {
    distance: formatSpokenDistance(distanceM, t, formatter),
    instruction: lowerFirstLetter(instruction),
  });
}

function formatContinue(
  {road, distanceM}: ContinueAnnouncement,
  t: TFunction,
  formatter: Formatter,
): string {
  const name = getSpokenRoadName(road);
  const instruction = name
    ? t('navigation.speech.continueOn', {road: name})
    : t('navigation.speech.continue');
  return distanceM === null
    ? instruction
    : t('navigation.speech.forDistance', {
        instruction,
        distance: formatSpokenDistance(distanceM, t, formatter),
      });
}

function formatAnnouncement(
  announcement: Announcement,
  t: TFunction,
  formatter: Formatter,
): string {
  switch (announcement.type) {
    case 'maneuver':
      return formatManeuver(announcement, t, formatter);
    case 'continue':
      return formatContinue(announcement, t, formatter);
    case 'stop_reached':
    case 'arrived':
      return t(`navigation.speech.${announcement.type}.${announcement.side ?? 'ahead'}`);
    case 'road_ends':
      return t('navigation.speech.road_ends', {
        distance: formatSpokenDistance(announcement.distanceM, t, formatter),
        direction: t(`routing.direction.${getCompassPoint(announcement.bearingDeg)}`),
      });
    case 'rerouted':
    case 'off_route':
      return t(`navigation.speech.${announcement.type}`);
  }
}

/** The text to speak for `announcements`. `t` and `formatter` must share one language. */
export function formatUtterance(
  announcements: Announcement[],
  t: TFunction,
  formatter: Formatter,
): string {
  return announcements
    .map(announcement => formatAnnouncement(announcement, t, formatter))
    .join('. ');
}
