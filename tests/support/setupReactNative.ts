import 'react-native-gesture-handler/jestSetup';

import { Dimensions } from 'react-native';

// React Native's preset has a tablet-sized window with text at 200%.
beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

// Jest has no `require.context`, so expo-router's own replacement lists the real route files.
jest.mock('../../src/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/context-stubs')
    .requireContext(`${process.cwd()}/app`),
}));

// Jest lays nothing out, so FlashList gets the sizes of a phone window and of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

// Metro bundles this package's source. Its CommonJS build captures all of React Native in worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer has no native views, so the sheet would warn that its scroll view has no tag.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
