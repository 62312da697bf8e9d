import type { Devices } from '../devices';
import type { Core, Feature } from '../feature';
import type { Notices } from '../notices';
import type { Operations } from '../operations';
import { runRoutes } from './runs/routes';
import { searchRoutes } from './search/routes';
import { createSeats } from './seats';
import { expiryChore, followCancellations } from './watches/lifecycle';
import { retimeWatches } from './watches/revision';
import { watchRoutes } from './watches/routes';
import { createWindows } from './windows';

interface Collaborators {
  operations: Operations;
  devices: Devices;
  notices: Notices;
}

export function createExpress(core: Core, collaborators: Collaborators): Feature {
  const parts = { ...collaborators, seats: createSeats(core), windows: createWindows(core) };
  parts.operations.whenCancellationsChange(followCancellations(core, parts));

  return {
    routes(api) {
      searchRoutes(api, core, parts);
      runRoutes(api, core, parts);
      watchRoutes(api, core, parts);
    },
    chores: [expiryChore(core, parts), parts.seats.purge],
    start: () => retimeWatches(core),
  };
}
