import {dayFlavor} from '@domain/MapStyle/dayFlavor';
import type {MapFlavor} from '@domain/MapStyle/flavor';
import {nightFlavor} from '@domain/MapStyle/nightFlavor';
import {PUCK_ARROW_PATH} from '@domain/MapStyle/sprites';
import {darkColors, lightColors} from '@theme/colors';

import {createCenteredSprite, type Sprite} from './sprite';

const SHIELD_WIDTHS = {narrow: 22, medium: 28, wide: 36};

function createBubbleSprite(name: string, color: string): Sprite {
  return {
    name: `bubble-${name}`,
    width: 48,
    height: 40,
    body: `<rect x="5" y="5" width="38" height="30" rx="10" fill="${color}" filter="url(#shadow)"/>`,
    textInset: {x: 15, y: 12},
  };
}

/** National routes take the pointed shield of the road signs; provincial routes, a plate. */
function createShieldSprites({colorScheme, extras}: MapFlavor): Sprite[] {
  return Object.entries(SHIELD_WIDTHS).flatMap(([size, width]) => [
    {
      name: `shield-national-${size}-${colorScheme}`,
      width,
      height: 26,
      body: `<path d="M1 4H${width - 1}V18.5L${width / 2} 24.5 1 18.5z" fill="${extras.shield}"
        stroke="${extras.shieldText}" stroke-width="1.3" stroke-linejoin="round"/>
        <path d="M1 4.8H${width - 1}" stroke="${extras.shieldText}" stroke-width="1.6"/>`,
    },
    {
      name: `shield-provincial-${size}-${colorScheme}`,
      width,
      height: 18,
      body: `<rect x="1" y="1" width="${width - 2}" height="16" rx="4" fill="${extras.shield}"
        stroke="${extras.shieldText}" stroke-opacity=".5"/>`,
    },
  ]);
}

function createBaseMapSprites(flavor: MapFlavor): Sprite[] {
  const {colorScheme, city_label: ink, city_label_halo: halo} = flavor;
  return [
    ...createShieldSprites(flavor),
    createCenteredSprite(
      `oneway-${colorScheme}`,
      14,
      `<path d="M-5.5 0H5M2-2.8 5 0 2 2.8" fill="none" stroke="${flavor.roads_label_minor}"
        stroke-opacity=".6" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round"/>`,
    ),
    createCenteredSprite(
      `town-${colorScheme}`,
      8,
      `<circle r="2.6" fill="${halo}" stroke="${ink}" stroke-opacity=".8" stroke-width="1.2"/>`,
    ),
    createCenteredSprite(
      `capital-${colorScheme}`,
      12,
      `<circle r="4.2" fill="${halo}" stroke="${ink}" stroke-width="1.2"/>
       <circle r="2" fill="${ink}"/>`,
    ),
    createCenteredSprite(
      `peak-${colorScheme}`,
      16,
      `<path d="M0-5.5 6.5 5.5H-6.5z" fill="${flavor.extras.peak}" stroke="${halo}"
        stroke-linejoin="round"/>`,
    ),
  ];
}

function createOverlaySprites(): Sprite[] {
  const {route, routeCasing} = dayFlavor.extras;
  return [
    createBubbleSprite('light', lightColors.surfaceFloating),
    createBubbleSprite('dark', darkColors.surfaceFloating),
    createBubbleSprite('primary', lightColors.primary),
    createCenteredSprite(
      'location-dot',
      34,
      `<circle r="11" fill="#FFF" filter="url(#shadow)"/><circle r="7.6" fill="${route}"/>`,
    ),
    createCenteredSprite(
      'heading-cone',
      120,
      `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="58">
         <stop offset=".15" stop-color="${route}" stop-opacity=".7"/>
         <stop offset="1" stop-color="${route}" stop-opacity="0"/>
       </radialGradient>
       <path d="M-5 0-31-49A58 58 0 0 1 31-49L5 0z" fill="url(#fade)"/>`,
    ),
    createCenteredSprite(
      'puck',
      52,
      `<circle r="25" fill="${route}" opacity=".18"/>
       <circle r="19" fill="#FFF" filter="url(#shadow)"/>
       <path d="${PUCK_ARROW_PATH}" fill="${route}" stroke="${route}" stroke-linejoin="round"/>`,
    ),
    createCenteredSprite(
      'maneuver-head',
      40,
      `<path d="M0-17 12 1H-12z" fill="#FFF" stroke="${routeCasing}" stroke-width="1.6"
        stroke-linejoin="round"/>`,
    ),
    createCenteredSprite(
      'stop',
      28,
      `<circle r="12" fill="${lightColors.primary}" stroke="#FFF" stroke-width="2"/>`,
    ),
    createCenteredSprite(
      'split',
      24,
      `<circle r="10.5" fill="#FFF" stroke="${lightColors.success}" stroke-width="2"/>`,
    ),
  ];
}

/** A disc of radius 9. MapLibre puts the edge at alpha 0.75, and alpha falls by 1/8 a pixel. */
function createLineBadgeSprite(): Sprite {
  const body = `<radialGradient id="distance" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="15">
      <stop offset="${7 / 15}"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <circle r="15" fill="url(#distance)"/>`;
  return {...createCenteredSprite('line-badge', 30, body), isSdf: true};
}

export function createSymbolSprites(): Sprite[] {
  return [
    ...[dayFlavor, nightFlavor].flatMap(createBaseMapSprites),
    ...createOverlaySprites(),
    createLineBadgeSprite(),
  ];
}
