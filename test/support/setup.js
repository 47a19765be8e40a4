import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset's ScrollView has no native tag, and Reanimated warns when SortableList observes it.
ScrollView.prototype.getScrollableNode = () => 1;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
