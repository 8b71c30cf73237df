import 'react-native-gesture-handler/jestSetup';

// expo-router's test library installs Reanimated's mock, which lacks what the reorderable list uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
