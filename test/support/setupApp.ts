import {notifyManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

configure({asyncUtilTimeout: 10_000});

// The default scheduler is a timer, which would update components after `act` has ended.
notifyManager.setScheduler(queueMicrotask);
