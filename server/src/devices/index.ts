export { createDevices, UNKNOWN_DEVICE } from './createDevices';
export { HALF_HOURS_A_DAY, isQuietAt, wallHalfHours, type QuietSpan } from './quietHours';
export { devicesOnChannels, languagesOfDevices, releaseChannels } from './registry';
export { DEVICE_SECURITY } from './routes';
export type * from './types';
