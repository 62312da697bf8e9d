import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { Linking, Platform } from 'react-native';
import type { Device } from '../types';
import { systemLanguage } from './systemLanguage';

/** From Android 14, exact alarms are off until the rider allows them. */
const ANDROID_14 = 34;

export const systemDevice: Device = {
  getIdentifier: async () => (Platform.OS === 'android' ? getAndroidId() : getIosIdForVendorAsync()),
  getLanguage: systemLanguage,
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
};
