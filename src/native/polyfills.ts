// Web APIs that Hermes lacks or that React Native implements only in part. Each entry point
// imports this module first, because libraries such as pbf use them while loading.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, {TextDecoder});
