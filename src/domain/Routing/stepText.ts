import type {i18n, TFunction} from 'i18next';

import {createI18n} from '@i18n/createI18n';
import type {Language, Maneuver, RoadLabel, Side, Step} from '@types';
import {getCompassPoint} from '@utils/compassPoint';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;
const MANEUVER_SIDES: Partial<Record<Maneuver, Side>> = {
  left: 'left',
  slight_left: 'left',
  right: 'right',
  slight_right: 'right',
};

type DescribedStep = Omit<Step, 'index' | 'instruction'>;

export interface StepText {
  /** "Turn left" */
  action: string;
  /** "Avenida Corrientes"; null when the road has neither a name nor a number. */
  road: string | null;
  /** "Turn left onto Avenida Corrientes" */
  sentence: string;
}

let translator: i18n | undefined;

/** "Avenida Corrientes", "RN 3" or "Autopista Ezeiza - Cañuelas (RN 205)". */
export function formatRoadLabel({streetName, routeRef}: RoadLabel): string | null {
  return streetName && routeRef ? `${streetName} (${routeRef})` : streetName ?? routeRef ?? null;
}

function describeRoundabout(exitNumber: number | undefined, t: TFunction): string {
  if (exitNumber === undefined) {
    return t('routing.action.roundabout');
  }
  if (exitNumber > ORDINALS.length) {
    return t('routing.action.roundaboutNumberedExit', {exitNumber});
  }
  const ordinal = t(`routing.ordinal.${ORDINALS[exitNumber - 1]}`);
  return t('routing.action.roundaboutOrdinalExit', {ordinal});
}

function describeAction(step: DescribedStep, t: TFunction): string {
  if (step.maneuver === 'arrive') {
    const side = step.arrivalSide ?? 'ahead';
    return step.viaIndex === undefined
      ? t(`routing.action.destination.${side}`)
      : t(`routing.action.stop.${side}`, {stopNumber: step.viaIndex + 1});
  }
  if (step.maneuver === 'roundabout') {
    return describeRoundabout(step.exitNumber, t);
  }
  if (step.ferry) {
    return t('routing.action.ferry');
  }
  if (step.border) {
    return t('routing.action.border');
  }
  if (step.departBearingDeg !== undefined && step.maneuver === 'straight') {
    const direction = getCompassPoint(step.departBearingDeg);
    return t('routing.action.depart', {direction: t(`routing.direction.${direction}`)});
  }
  if (step.ramp) {
    return t(`routing.action.${step.ramp}Ramp.${MANEUVER_SIDES[step.maneuver] ?? 'ahead'}`);
  }
  return step.fork ? t(`routing.action.fork.${step.fork}`) : t(`routing.action.${step.maneuver}`);
}

function getSentenceForm(step: DescribedStep) {
  if (step.ferry) {
    return 'named';
  }
  if (step.staysOnRoad && !step.toward) {
    return 'stay';
  }
  if (step.ramp || step.fork || step.maneuver === 'roundabout') {
    return 'toward';
  }
  return step.maneuver === 'straight' ? 'along' : 'onto';
}

export function describeStep(step: DescribedStep, language: Language): StepText {
  translator ??= createI18n(language);
  const t = translator.getFixedT(language);
  const action = describeAction(step, t);
  const road = step.toward ?? formatRoadLabel(step);
  if (road === null || step.maneuver === 'arrive') {
    return {action, road, sentence: action};
  }
  return {action, road, sentence: t(`routing.sentence.${getSentenceForm(step)}`, {action, road})};
}
