import notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { createNativeServices } from '../createNativeServices';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
// These libraries throw at import without their native modules.
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));

it('opens the database that installed apps already use', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('nextround');
});

it('registers the background notification handler before anything renders', () => {
  createNativeServices();

  expect(notifee.onBackgroundEvent).toHaveBeenCalledWith(expect.any(Function));
});

it.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
])('provides the %s date and time picker', (platform, expectedComponent) => {
  Platform.OS = platform;

  expect(createNativeServices().DateTimePicker).toBe(expectedComponent);
});
