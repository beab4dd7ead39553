// Replaces libraries that need native code with the mocks that they publish.
import 'expo-router/testing-library';

import { notifyManager } from '@tanstack/react-query';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's testing library loads this, and with it all of Reanimated, which no screen uses.
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));

// Jest has no layout. These are the sizes from FlashList's jestSetup.js, which cannot be loaded in
// 2.0.2: it replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The default scheduler is a timer, which would update components after act() has returned.
notifyManager.setScheduler(queueMicrotask);

// React Native's preset makes this jest.fn(Date.now), which records React's calls for every fiber.
performance.now = Date.now;
