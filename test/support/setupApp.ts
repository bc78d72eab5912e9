import '@testing-library/react-native/dont-cleanup-after-each';

import {notifyManager} from '@tanstack/react-query';
import {cleanupAsync, configure} from '@testing-library/react-native';

import {setFontScale} from './setFontScale';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// React Native's preset reports 200%, at which most screens switch to another layout.
beforeEach(() => setFontScale(1));

// The automatic cleanup first yields to the event loop, where pending timers update outside `act`.
afterEach(cleanupAsync);

configure({asyncUtilTimeout: 10_000});

// The default scheduler is a timer, which would update components after `act` has ended.
notifyManager.setScheduler(queueMicrotask);
