import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./FakeModal'));

setUpTests();
configure({asyncUtilTimeout: 5000});
// The first render of a test file compiles React Native's lazily loaded modules.
jest.setTimeout(180_000);
