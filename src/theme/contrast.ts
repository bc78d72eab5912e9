import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {lightColors} from './colors';

extend([a11yPlugin]);

/** White or the dark text colour, whichever has more contrast on `fillColor`. */
export function getReadableTextColor(fillColor: string): string {
  const fill = colord(fillColor);
  const {white, text} = lightColors;
  return fill.contrast(white) >= fill.contrast(text) ? white : text;
}
