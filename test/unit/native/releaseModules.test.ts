import {findForbiddenModules} from '../../../tools/native/releaseModules';

it.each([
  'dev/standIns/fakeHotelSource.ts',
  'test/support/fakeBilling.ts',
  'tools/common/openNodeDatabase.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/react-dom/index.js',
  'node_modules/maplibre-gl/dist/maplibre-gl.mjs',
  'node_modules/@sqlite.org/sqlite-wasm/index.mjs',
])('forbids %s in a release', modulePath => {
  expect(findForbiddenModules([modulePath])).toEqual([modulePath]);
});

it.each([
  'src/native/nativeDevice.ts',
  'node_modules/react-native-webview/index.js',
  'node_modules/@babel/runtime/helpers/inherits.js',
])('allows %s in a release', modulePath => {
  expect(findForbiddenModules([modulePath])).toEqual([]);
});
