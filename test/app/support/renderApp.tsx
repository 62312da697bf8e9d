import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { TopScreen } from '@/component/top/TopScreen';
import { createStore } from '@/services/store';
import type { Services } from '@/services/types';
import { SystemOverlay } from '../../../dev/mobile/standIns/SystemOverlay';
import { FakeServer } from '../fakeServer/FakeServer';
import { atTestEnd } from './cleanUp';
import { createLocalServices } from './localServices';
import { idle } from './waiting';

/** A phone crashes on text outside <Text>, which a browser shows without complaint. */
function strayText(node: any): string[] {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(strayText);
}

/** Takes a step, and lets the calls, renders and short timers that follow from it run out. */
export async function after(step: () => unknown) {
  await act(async () => void step());
  // Each round's renders can start the next round's calls.
  for (let round = 0; round < 4; round++) {
    await act(async () => {
      await idle();
      await jest.advanceTimersByTimeAsync(100);
    });
  }
  expect(strayText(screen.toJSON())).toEqual([]);
}

/** The whole app on the fake server, under the drawn notifications. A console error fails the test. */
export async function renderApp({ server = new FakeServer(), parts = {} as Partial<Services> } = {}) {
  jest.useFakeTimers({ now: server.now });
  const errors = jest.spyOn(console, 'error');
  const local = await createLocalServices(server);
  const services = { ...local, ...parts };

  const { unmount } = render(
    <>
      <App services={services} />
      <SystemOverlay tray={local.tray} />
    </>,
  );
  atTestEnd(() => {
    unmount();
    const messages = errors.mock.calls.map((parts) => parts.join(' '));
    errors.mockRestore();
    expect(messages).toEqual([]);
  });
  await after(() => {});

  return {
    server,
    store: createStore(services),
    navigation: screen.UNSAFE_getByType(TopScreen).props.navigation,
  };
}
