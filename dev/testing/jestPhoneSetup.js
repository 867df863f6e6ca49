import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

let consoleMessages;

beforeEach(() => {
  // Responses arrive on their own schedule, as on a phone, and tests wait for their result on screen.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
