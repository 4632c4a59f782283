import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// moti reads React Native's deprecated SafeAreaView on import, which would warn in every test file.
const logWarning = console.warn;
console.warn = (...parameters) => {
  if (!String(parameters[0]).startsWith('SafeAreaView has been deprecated')) {
    logWarning(...parameters);
  }
};
