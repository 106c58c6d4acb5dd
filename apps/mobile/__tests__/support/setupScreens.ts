import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset's View lacks this method of a native one. A test gives a view its size by a layout event.
View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
