import { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { clockOffsetLearned } from '@/store/deviceSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { onlineChanged, selectClockOffset, selectOnline } from '@/store/sessionSlice';
import { offsetAfter } from './serverClock';
import type { AppThunk } from './store';

export interface ServerCall extends AxiosRequestConfig {
  /** Makes the call as this device. */
  installId?: string;
}

/** Every call goes through here, and teaches the app whether it is online and what the server's time is. */
export function request<T>({ installId, ...config }: ServerCall): AppThunk<Promise<AxiosResponse<T>>> {
  return async (dispatch, getState, { http, clock }) => {
    const sentAt = clock.now();

    function learnFrom(response: AxiosResponse | undefined): void {
      const online = response !== undefined;
      if (online !== selectOnline(getState())) dispatch(onlineChanged(online));

      const serverDate = Date.parse(String(response?.headers.date));
      if (Number.isNaN(serverDate)) return;
      const offset = selectClockOffset(getState());
      const learned = offsetAfter(offset, { sentAt, receivedAt: clock.now(), serverDate });
      if (learned !== offset) dispatch(clockOffsetLearned(learned));
    }

    const headers = {
      ...config.headers,
      'Accept-Language': selectLanguage(getState()),
      ...(installId && { Authorization: `Bearer ${installId}` }),
    };
    const response = await http.request<T>({ ...config, headers }).catch((error: unknown) => {
      if (isAxiosError(error)) learnFrom(error.response);
      throw error;
    });
    // A Wi-Fi portal or a proxy may answer 200 with a page of its own.
    if (typeof response.data === 'string' && response.data !== '') throw new Error('The reply is not JSON');
    learnFrom(response);
    return response;
  };
}
