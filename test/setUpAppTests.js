import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {configureReanimatedLogger, ReanimatedLogLevel, setUpTests} from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.useFakeTimers();
setUpTests();

// Reanimated warns about the dependency arrays that the bottom sheet and the draggable list pass to its hooks.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
