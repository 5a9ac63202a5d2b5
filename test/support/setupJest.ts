import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

setUpTests();

// The preset's default window is wide enough for the tablet layout.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
