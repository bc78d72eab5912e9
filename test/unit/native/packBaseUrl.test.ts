import {parsePackBaseUrl} from '@native/packBaseUrl';

it.each([undefined, '', '  '])('has no default for the setting %j', setting => {
  expect(parsePackBaseUrl(setting)).toBeNull();
});

it('removes a trailing slash', () => {
  expect(parsePackBaseUrl('https://example.test/pack/')).toBe('https://example.test/pack');
});

it.each(['http://example.test', 'example.test/pack', 'https://', 'https://example.test/?key=1'])(
  'rejects %s',
  setting => {
    expect(() => parsePackBaseUrl(setting)).toThrow(
      `PACK_BASE_URL "${setting}" must be an https URL`,
    );
  },
);
