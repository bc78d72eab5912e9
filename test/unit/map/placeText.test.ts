import {formatOpeningHours} from '@domain/Place/openingHoursText';
import {getPhoneUrl, getShareText, getWebsiteUrl} from '@domain/Place/placeLinks';
import {parseLocationLink} from '@domain/Search/parseLocationLink';
import {createI18n} from '@i18n/createI18n';
import {CAPITAL_POSITION} from '@utils/geo';

it.each([
  ['en', '24/7', ['Every day: 24 hours']],
  ['en', 'Mo-Su 18:00-02:00', ['Every day: 18:00–2:00']],
  ['en', 'Mo-Sa 08:00-24:00', ['Mon–Sat: 8:00–24:00', 'Sun: closed']],
  [
    'es',
    'Mo-Fr 09:00-13:00,16:30-20:00; PH off',
    ['Lun–Vie: 9:00–13:00, 16:30–20:00', 'Sáb–Dom: cerrado', 'Feriados: cerrado'],
  ],
  [
    'es',
    'Dec-Mar Sa-Su sunrise-sunset; Jul off',
    ['diciembre-marzo Sáb-Dom amanecer-atardecer', 'julio cerrado'],
  ],
  ['es', 'Martes a sábado, consultar', ['Martes a sábado, consultar']],
])('writes opening hours in %s for "%s"', (language, text, expected) => {
  expect(formatOpeningHours(text, createI18n(language).t)).toEqual(expected);
});

it.each([
  ['+54 11 4342-4328', 'tel:+541143424328'],
  ['(011) 4342-4328 / 4329', 'tel:01143424328'],
  ['Tel. 4342-4328 int. 12', 'tel:43424328'],
])('dials "%s" as %s', (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});

it.each(['example.test', 'HTTP://example.test', 'intent://example.test', 'file:///etc/hosts'])(
  'opens the website "%s" as a web URL',
  website => {
    expect(getWebsiteUrl(website)).toMatch(/^https?:\/\//i);
  },
);

it('shares a link that the app itself can open', () => {
  const text = getShareText('Obelisco', CAPITAL_POSITION);

  expect(parseLocationLink(text.split('\n').at(-1)).position).toEqual(CAPITAL_POSITION);
});
