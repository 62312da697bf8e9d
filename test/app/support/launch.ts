import { act } from '@testing-library/react-native';
import { api } from '@/services/endpoints';
import { whenRestored } from '@/services/observe';
import { startSession } from '@/services/session';
import { createStore, type RootState } from '@/services/store';
import type { Services } from '@/services/types';
import { FakeServer } from '../fakeServer/FakeServer';
import { atTestEnd } from './cleanUp';
import { createLocalServices } from './localServices';
import { idle } from './waiting';

/** Starts all of the app but its screens. */
export async function launchWith(services: Services) {
  const store = createStore(services);
  const quit = startSession(store, services);
  // The reset clears RTK Query's timers, which would keep Jest alive for a minute.
  atTestEnd(() => act(() => void store.dispatch(api.util.resetApiState())));
  atTestEnd(quit);
  await whenRestored(store);
  await idle();

  return {
    store,
    quit,
    select: <T>(selector: (state: RootState) => T) => selector(store.getState()),
    /** Dispatches, and lets what follows from it happen. */
    async perform(action: any) {
      const outcome = await store.dispatch(action);
      await idle();
      return outcome;
    },
  };
}

/** The app without its screens, on the fake server, with a rider who answers the permission prompt. */
export async function launch({ server = new FakeServer(), clockErrorMs = 0, riderAllows = true } = {}) {
  const services = await createLocalServices(server, clockErrorMs);
  const { tray } = services;
  tray.changes.add(() => tray.view.answerPrompt?.(riderAllows));
  const prompt = jest.spyOn(tray, 'prompt');
  const post = jest.spyOn(tray, 'post');
  const app = await launchWith(services);

  return {
    ...app,
    ...services,
    server,
    prompts: () => prompt.mock.calls.length,
    /** The title of everything that this launch has shown, in order. */
    shown: () => post.mock.calls.map(([{ title }]) => title),
    inTray: () => tray.view.notifications.map(({ title }) => title),
    async relaunch() {
      app.quit();
      await idle();
      return launch({ server, clockErrorMs, riderAllows });
    },
  };
}
