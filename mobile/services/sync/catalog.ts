import { MINUTE_MS, type Catalog } from '@noriba/contract';
import { catalogDownloaded, selectCatalog } from '@/store/catalogSlice';
import { ALL_TAGS, api } from '../endpoints';
import { request } from '../request';
import type { AppThunk } from '../store';

/** Downloads the catalog only if the server's differs. If it can't be reached, the one in hand goes on serving. */
export function refreshCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const reply = await dispatch(
      request<Catalog>({
        url: '/network',
        headers: { 'If-None-Match': `W/"${selectCatalog(getState()).version}"` },
        // Nobody waits for this, and a download cut short on a slow line would be paid for again.
        timeout: MINUTE_MS,
        validateStatus: (status) => status === 200 || status === 304,
      }),
    ).catch(() => null);
    if (reply?.status !== 200 || reply.data.version === selectCatalog(getState()).version) return;

    dispatch(catalogDownloaded(reply.data));
    dispatch(api.util.invalidateTags([...ALL_TAGS]));
  };
}
