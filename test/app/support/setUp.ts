import 'react-native-gesture-handler/jestSetup';
import { takeNewPhone } from './cleanUp';

// Only the modules that reach into the operating system are replaced.
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./os/disk').asyncStorage);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./os/phone').netInfo);
jest.mock('expo-application', () => jest.requireActual('./os/phone').application);
jest.mock('expo-background-task', () => jest.requireActual('./os/phone').backgroundTask);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => jest.requireActual('./os/phone').localization);
jest.mock('expo-notifications', () => jest.requireActual('./os/notifications').expoNotifications);
jest.mock('expo-task-manager', () => jest.requireActual('./os/phone').taskManager);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// A list draws only what fits, and nothing has a size here. FlashList's own jestSetup mocks the same file, but
// also swaps the list for an export that this version no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeAll(takeNewPhone);
afterEach(async () => {
  await takeNewPhone();
  jest.useRealTimers();
});
