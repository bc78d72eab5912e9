import {DOMParser, XMLSerializer} from '@xmldom/xmldom';

const LOGO_SIZE = 1024;

/** An adaptive icon is 108 dp wide. The logo's square is drawn 64 dp wide, inside any mask. */
const ADAPTIVE_VIEW_SIZE = (LOGO_SIZE * 108) / 64;
/** Crops the margin around the mark, which a 24 dp status bar icon has no room for. */
const NOTIFICATION_VIEW_SIZE = 780;

// White, with the opacity taken from the red channel: the dark hat band becomes a gap.
const SILHOUETTE_FILTER = `
  <filter id="silhouette" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 0 0 0 -0.5"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>`;

/** Returns SVG documents made from the "gradient" and "foreground" elements of `logoSvg`. */
export function createLogoVariants(logoSvg: string) {
  const logo = new DOMParser().parseFromString(logoSvg, 'image/svg+xml');

  function getMarkup(elementId: string): string {
    const element = logo.getElementById(elementId);
    if (!element) {
      throw new Error(`logoSvg has no element with id "${elementId}"`);
    }
    return new XMLSerializer().serializeToString(element);
  }

  function createSvg(content: string, viewSize = LOGO_SIZE): string {
    const origin = (LOGO_SIZE - viewSize) / 2;
    return `
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
        <defs>${getMarkup('gradient')}${SILHOUETTE_FILTER}</defs>${content}
      </svg>`;
  }

  const square = `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="url(#gradient)"/>`;
  const mark = getMarkup('foreground');
  const silhouette = `<g filter="url(#silhouette)">${mark}</g>`;

  return {
    rounded: logoSvg,
    square: createSvg(square + mark),
    mark: createSvg(mark),
    silhouette: createSvg(silhouette),
    adaptiveBackground: createSvg(square),
    adaptiveForeground: createSvg(mark, ADAPTIVE_VIEW_SIZE),
    adaptiveMonochrome: createSvg(silhouette, ADAPTIVE_VIEW_SIZE),
    notification: createSvg(silhouette, NOTIFICATION_VIEW_SIZE),
  };
}
