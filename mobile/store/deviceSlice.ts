import type { Language } from '@noriba/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import type { Permission } from '@/services/types';

interface Registration {
  pushChannelId: string;
  language: Language;
}

export interface DeviceState {
  /** The device's only credential. Null until the rider first subscribes or watches. */
  installId: string | null;
  registered: boolean;
  /** What the server holds for the device. Null while that is in doubt. */
  registration: Registration | null;
  /** The system's identifier for this phone, kept to notice a restored backup. It is never sent. */
  identifier: string | null;
  permission: Permission;
  clockOffset: number;
}

const initialState: DeviceState = {
  installId: null,
  registered: false,
  registration: null,
  identifier: null,
  permission: 'unasked',
  clockOffset: 0,
};

/** One step, so that a kill cannot leave an identity without the writes that fill it. */
interface FreshStart {
  installId: string;
  /** The watches to send again. */
  watchIds: string[];
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    installIdTaken(state, { payload }: PayloadAction<string>) {
      state.installId = payload;
    },
    registrationSent(state) {
      state.registration = null;
    },
    registrationAccepted(state, { payload }: PayloadAction<Registration>) {
      state.registered = true;
      state.registration = payload;
    },
    startedAfresh(state, { payload }: PayloadAction<FreshStart>) {
      state.installId = payload.installId;
      state.registered = false;
      state.registration = null;
    },
    phoneIdentified(state, { payload }: PayloadAction<string>) {
      // The answer that the rider gave on another phone does not count on this one.
      if (state.identifier !== null) state.permission = 'unasked';
      state.identifier = payload;
    },
    permissionRead(state, { payload }: PayloadAction<Permission>) {
      // Android reports a first denial, or a revoked permission, as one that can still be asked for.
      state.permission = payload === 'unasked' && state.permission !== 'unasked' ? 'denied' : payload;
    },
    clockOffsetLearned(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
    dataDeleted(state, _: PayloadAction<{ installId: string | null }>) {
      state.installId = null;
      state.registered = false;
      state.registration = null;
    },
  },
});

export const {
  installIdTaken,
  registrationSent,
  registrationAccepted,
  startedAfresh,
  phoneIdentified,
  permissionRead,
  clockOffsetLearned,
  dataDeleted,
} = deviceSlice.actions;

export const selectDevice = (state: RootState): DeviceState => state.rider.device;
export const selectPermission = (state: RootState): Permission => state.rider.device.permission;

export function selectRegisteredInstallId(state: RootState): string | null {
  const { installId, registered } = state.rider.device;
  return registered ? installId : null;
}
