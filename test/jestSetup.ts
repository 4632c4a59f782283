import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// moti reads React Native's deprecated SafeAreaView on import, which would warn in every test file.
const logWarning = console.warn;
console.warn = (...parameters) => {
  if (!String(parameters[0]).startsWith('SafeAreaView has been deprecated')) {
    logWarning(...parameters);
  }
};
