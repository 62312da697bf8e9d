import { randomUUID } from 'expo-crypto';
import { shallowEqual } from 'react-redux';
import {
  installIdTaken,
  phoneIdentified,
  registrationAccepted,
  registrationSent,
  selectDevice,
  startedAfresh,
} from '@/store/deviceSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { selectWatches, watchAmended } from '@/store/watchesSlice';
import { discardGeneratedChannelId } from '../channelId';
import { request } from '../request';
import { serverNow } from '../serverClock';
import type { AppThunk } from '../store';
import { ageWatches, forResending } from './watches';

/** The server hears of a phone only once it has something to send to it. */
export function takeInstallId(): AppThunk {
  return (dispatch, getState) => {
    if (!selectDevice(getState()).installId) dispatch(installIdTaken(randomUUID()));
  };
}

/** Queues all of the rider's lines and watches for a device that the server knows nothing about. */
export function startAfresh(installId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(ageWatches());
    const now = dispatch(serverNow());
    const sameDevice = installId === selectDevice(getState()).installId;
    const coming = selectWatches(getState()).filter(({ state }) => state !== 'expired');
    const watchIds = coming.map((watch) => {
      // On the server, the old ids stay with the old device.
      const id = sameDevice ? watch.id : randomUUID();
      dispatch(watchAmended({ id: watch.id, changes: { ...forResending(watch, now), id } }));
      return id;
    });
    dispatch(startedAfresh({ installId, watchIds }));
  };
}

/** After a backup is restored to another phone, the two must not share one identity. */
export function identifyPhone(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const identifier = await device.getIdentifier();
    const known = selectDevice(getState());
    if (identifier === null || identifier === known.identifier) return;
    const isAnotherPhone = known.identifier !== null;
    if (isAnotherPhone && known.installId !== null) dispatch(startAfresh(randomUUID()));
    dispatch(phoneIdentified(identifier));
    if (isAnotherPhone) await discardGeneratedChannelId();
  };
}

/** Tells the server of the device, or of its new language or channel. Otherwise it sends nothing. */
export function register(installId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push, storage }) => {
    const wanted = { pushChannelId: await push.getChannelId(), language: selectLanguage(getState()) };
    const { registered, registration } = selectDevice(getState());
    if (shallowEqual(registration, wanted)) return;

    // Registering would bring a forgotten device back empty, and nothing would tell. This call gets the 401.
    if (registered) await dispatch(request({ url: '/watches', installId }));
    dispatch(registrationSent());
    await storage.flush();
    await dispatch(request({ method: 'POST', url: '/devices', data: { installId, ...wanted } }));
    if (selectDevice(getState()).installId === installId) dispatch(registrationAccepted(wanted));
  };
}
