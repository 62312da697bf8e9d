import { ALL_TAGS, api } from '../endpoints';
import type { AppThunk } from '../store';
import { refreshCatalog } from '../sync/catalog';
import { catchUp } from '../sync/exchange';

/** Fetches again all that is on screen, and resolves when that has succeeded or failed. */
export function refreshAll(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const runningQueries = (): Promise<unknown> => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    void dispatch(catchUp());
    void dispatch(refreshCatalog());
    dispatch(api.util.invalidateTags([...ALL_TAGS]));
    // An invalidation waits for the queries under way, and only then starts its own.
    await runningQueries();
    await runningQueries();
  };
}
