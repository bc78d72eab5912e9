// Checks that android/ and ios/ agree with the JavaScript side and with the installed libraries.
import fs from 'node:fs';

import {DOMParser} from '@xmldom/xmldom';
import plist from 'plist';

import {darkColors, lightColors} from '@theme/colors';

import {version} from '../../../package.json';
import {findNativePackages} from '../../../tools/native/nativeModules';

const readText = filePath => fs.readFileSync(filePath, 'utf8');
const findCaptures = (filePath, pattern) =>
  [...readText(filePath).matchAll(pattern)].map(([, capture]) => capture);
const infoPlist = plist.parse(readText('ios/Baqueano/Info.plist'));

function listPermissions(manifestPath) {
  const manifest = new DOMParser().parseFromString(readText(manifestPath).trim(), 'text/xml');
  return Array.from(manifest.getElementsByTagName('uses-permission'), element =>
    element.getAttribute('android:name'),
  );
}

it('declares or removes every Android permission that a library adds', () => {
  const libraryPermissions = findNativePackages()
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => fs.existsSync(manifestPath))
    .flatMap(listPermissions);

  expect(listPermissions('android/app/src/main/AndroidManifest.xml')).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

it.each([
  {directory: 'values', colors: lightColors},
  {directory: 'values-night', colors: darkColors},
])("uses the theme's colours in Android's $directory", ({directory, colors}) => {
  expect(findCaptures(`android/app/src/main/res/${directory}/colors.xml`, />(#\w+)</g)).toEqual([
    colors.background,
    colors.primary,
  ]);
});

it('registers every text font on iOS', () => {
  const fontNames = fs.readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

  expect(infoPlist.UIAppFonts).toEqual(
    expect.arrayContaining(fontNames.map(name => `fonts/${name}`)),
  );
});

it('registers the icon font on iOS, which its pod only copies to the root of the bundle', () => {
  const [fontName] = fs.readdirSync('node_modules/@react-native-vector-icons/material-icons/fonts');

  expect(infoPlist.UIAppFonts).toContain(fontName);
});

it.each(['en', 'es'])('translates every iOS permission text into %s', language => {
  const expectedKeys = [
    ...Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(infoPlist.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  const keys = findCaptures(
    `ios/Baqueano/${language}.lproj/InfoPlist.strings`,
    /^"(\w+)" = ".+";$/gm,
  );

  expect(keys.sort()).toEqual(expectedKeys.sort());
});

it('gives every iOS configuration the version in package.json', () => {
  const versions = findCaptures(
    'ios/Baqueano.xcodeproj/project.pbxproj',
    /MARKETING_VERSION = (.+);/g,
  );

  expect(new Set(versions)).toEqual(new Set([version]));
});
