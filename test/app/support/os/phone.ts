import type { NetInfoConfiguration } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { createListeners } from '@/services/listeners';

function blankPhone() {
  return {
    identifier: 'phone-1' as string | null,
    languageCodes: ['en'],
    connected: true,
    netInfoSettings: null as NetInfoConfiguration | null,
    definedTasks: new Map<string, () => Promise<number>>(),
    registeredTasks: new Map<string, { minimumInterval: number }>(),
    appStates: createListeners<AppStateStatus>(),
    networks: createListeners<object>(),
  };
}

export const phone = blankPhone();

export function resetPhone() {
  Object.assign(phone, blankPhone());
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => ({ remove: phone.appStates.add(listener) }) as never;
}

export function setAppState(state: AppStateStatus) {
  phone.appStates.emit((AppState.currentState = state));
}

const network = () => ({ type: phone.connected ? 'cellular' : 'none', isConnected: phone.connected });

export function setAirplaneMode(on: boolean) {
  phone.connected = !on;
  phone.networks.emit(network());
}

export function runBackgroundTasks() {
  return Promise.all([...phone.registeredTasks.keys()].map((name) => phone.definedTasks.get(name)?.()));
}

export const netInfo = {
  configure: (settings: NetInfoConfiguration) => (phone.netInfoSettings = settings),
  addEventListener(listener: (state: object) => void) {
    listener(network());
    return phone.networks.add(listener);
  },
  refresh: async () => network(),
};

export const application = {
  nativeApplicationVersion: '1.0.0',
  getAndroidId: () => phone.identifier,
  getIosIdForVendorAsync: async () => phone.identifier,
};

export const localization = {
  getLocales: () => phone.languageCodes.map((languageCode) => ({ languageCode })),
  getCalendars: () => [{ timeZone: 'Asia/Tokyo' }],
};

export const taskManager = {
  defineTask: (name: string, task: () => Promise<number>) => phone.definedTasks.set(name, task),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string, options: { minimumInterval: number }) =>
    phone.registeredTasks.set(name, options),
  unregisterTaskAsync: async (name: string) => phone.registeredTasks.delete(name),
};
