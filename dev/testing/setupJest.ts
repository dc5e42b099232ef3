/* eslint-disable @typescript-eslint/no-require-imports -- mock factories run before imports */
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureGlobal } from 'fast-check';
import { InteractionManager } from 'react-native';
import type { StateCreator } from 'zustand';
import { resetStores } from './storeRegistry';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ measurementSystem: 'us' }]),
}));

jest.mock('expo-video', () => require('./fakeExpoVideo'));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The stores are real; this only registers them for `resetStores`.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return {
    ...zustand,
    create: (initializer: StateCreator<unknown>) => {
      const store = zustand.create(initializer);
      require('./storeRegistry').registeredStores.add(store);
      return store;
    },
  };
});

configureGlobal({ seed: 20270109, numRuns: 100 });

// Any console warning or error fails the test that caused it.
const consoleMessages: unknown[][] = [];
console.warn = console.error = (...message) => consoleMessages.push(message);

// react-native-draggable-flatlist uses InteractionManager, whose first access logs a deprecation.
void InteractionManager.runAfterInteractions;
consoleMessages.length = 0;

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
