import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {configureReanimatedLogger, ReanimatedLogLevel, setUpTests} from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset's mock ScrollView has no native view, and the bottom sheet warns when its scroll view has no handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', {value: () => 1});

jest.useFakeTimers();
setUpTests();

// Reanimated warns about the dependency arrays that the bottom sheet and the draggable list pass to its hooks.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
