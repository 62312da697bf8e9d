import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@noriba/contract';
import { act, renderHook } from '@testing-library/react-native';
import { createElement, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { ServicesProvider } from '@/context/ServicesContext';
import { useNow } from '@/context/useNow';
import { toggleFavorite } from '@/services/actions/favorites';
import { chooseLanguage } from '@/services/actions/preferences';
import { refreshAll } from '@/services/actions/refresh';
import { setLineAlert } from '@/services/actions/subscriptions';
import * as queries from '@/services/api';
import { api } from '@/services/endpoints';
import { selectCatalog } from '@/store/catalogSlice';
import { selectFavorites } from '@/store/favoritesSlice';
import { KEPT_LIMITS } from '@/store/keptAnswers';
import { selectClockOffset, selectOnline } from '@/store/sessionSlice';
import { catalog, NOW } from './fakeServer/fixtures';
import { launch } from './support/launch';
import { phone, setAirplaneMode, setAppState } from './support/os/phone';
import { idle } from './support/waiting';

type App = Awaited<ReturnType<typeof launch>>;

beforeEach(() => jest.useFakeTimers());

function after(step: () => unknown, ms = 0) {
  return act(async () => {
    step();
    await idle();
    await jest.advanceTimersByTimeAsync(ms);
  });
}

function mount<T>(app: App, useValue: () => T) {
  const wrapper = (props: PropsWithChildren) =>
    createElement(
      ServicesProvider,
      { value: app },
      createElement(Provider, { store: app.store, ...props } as never),
    );
  return renderHook(useValue, { wrapper });
}

async function mounted<T>(app: App, useValue: () => T) {
  const hook = mount(app, useValue);
  await after(() => {});
  return hook;
}

const callsTo = (app: App, path: string) => app.server.calls.filter((call) => call.path === path);
const useMainLineState = () =>
  queries.useStatusQuery().data?.value.find(({ lineId }) => lineId === 'main')?.state;

describe('kept answers', () => {
  test.each<[string, () => any]>([
    ['the status', queries.useStatusQuery],
    ['the advisories', queries.useAdvisoriesQuery],
    ['an incident', queries.useIncidentQuery.bind(null, 'a/b')],
    ['a board', queries.useBoardQuery.bind(null, 'shiomi')],
    [
      'an opened timetable',
      queries.useTimetableQuery.bind(null, { stopId: 'shiomi', direction: 'minato:up' }),
    ],
  ])('L2: %s shows at once after a launch offline, and stays when the refetch fails', async (_, useQuery) => {
    const first = await launch();
    first.server.injectDisruption({ lineId: 'main', state: 'suspended' }, 'a/b');
    const online = await mounted(first, useQuery);
    const { data } = online.result.current;
    expect(data.fetchedAt).toBe(NOW);
    online.unmount();

    setAirplaneMode(true);
    first.server.now += HOUR_MS;
    const { result } = mount(await first.relaunch(), useQuery);
    expect(result.current).toMatchObject({ data, isLoading: false });
    await after(() => {});
    expect(result.current).toMatchObject({ data, error: { kind: 'offline' } });
  });

  test('only the latest answers are kept', async () => {
    const app = await launch();
    const stopIds = catalog.stations.slice(0, KEPT_LIMITS.timetable + 2).map(({ id }) => id);
    for (const stopId of stopIds) await app.perform(api.endpoints.timetable.initiate({ stopId }));
    const kept = app.select((state) => state.timetable).map(({ value }: any) => value.stopId);
    expect(kept).toEqual(stopIds.slice(2).reverse());
  });
});

describe('freshness', () => {
  test('a live status shows with no call, and renews the open incident', async () => {
    const app = await launch();
    app.server.injectDisruption({ lineId: 'main', state: 'delayed' }, 'one');
    const { result } = await mounted(app, () => [
      useMainLineState(),
      queries.useIncidentQuery('one').data?.value.revisions.length,
    ]);
    expect(result.current).toEqual(['delayed', 1]);

    await after(() => app.server.injectDisruption({ lineId: 'main', state: 'suspended' }, 'one'));
    expect(result.current).toEqual(['suspended', 2]);
    expect(callsTo(app, '/status')).toHaveLength(1);
  });

  test('a live status renews the boards of its own line only', async () => {
    const app = await launch();
    await mounted(app, () => [queries.useBoardQuery('fujigaoka'), queries.useBoardQuery('hinode')]);
    app.server.calls = [];
    await after(() => app.server.injectDisruption({ lineId: 'main', state: 'suspended' }));
    expect(callsTo(app, '/boards').map(({ query }) => query.stationId)).toEqual(['fujigaoka']);
  });

  test('a slow reply does not undo a live status that overtook it', async () => {
    const app = await launch();
    const { result } = await mounted(app, useMainLineState);
    const release = app.server.holdReplies();
    await after(() => app.store.dispatch(refreshAll()));
    await after(() => app.server.injectDisruption({ lineId: 'main', state: 'suspended' }));
    await after(release);
    expect(result.current).toBe('suspended');
  });

  test.each([
    ['a reconnect', () => setAirplaneMode(true), () => setAirplaneMode(false)],
    ['a return to the app', () => setAppState('background'), () => setAppState('active')],
  ])('what is on screen is fetched again after %s', async (_, leave, comeBack) => {
    const app = await launch();
    const { result } = await mounted(app, () => [
      useMainLineState(),
      queries.usePositionsQuery('main').error,
    ]);
    await after(leave);
    app.server.injectDisruption({ lineId: 'main', state: 'suspended' });
    await after(comeBack);
    expect(result.current).toEqual(['suspended', undefined]);
    expect(callsTo(app, '/positions')).toHaveLength(2);
  });

  test('a change of language fetches again in that language', async () => {
    const app = await launch();
    await mounted(app, queries.useAdvisoriesQuery);
    await after(() => app.store.dispatch(chooseLanguage('ja')));
    expect(callsTo(app, '/advisories').map(({ headers }) => headers['accept-language'])).toEqual([
      'en',
      'ja',
    ]);
  });

  test('a refresh ends only when the answers are in', async () => {
    const app = await launch();
    await mounted(app, queries.useStatusQuery);
    const release = app.server.holdReplies();
    const ended = jest.fn();
    await after(() => app.store.dispatch(refreshAll()).then(ended));
    expect(ended).not.toHaveBeenCalled();
    await after(release);
    expect(ended).toHaveBeenCalled();
  });
});

describe('failures and thrift', () => {
  test('a refusal carries its message, a server fault does not, and a call gives up after 10 seconds', async () => {
    const app = await launch();
    const { result } = await mounted(app, () => queries.useIncidentQuery('unknown').error);
    expect(result.current).toEqual({
      kind: 'refused',
      status: 404,
      code: 'notFound',
      message: expect.any(String),
    });

    app.server.intercept = () => [500, { code: 'internal', message: 'Something broke.' }];
    await after(() => app.store.dispatch(refreshAll()));
    expect(result.current).toEqual({ kind: 'failed' });
    expect(app.http.defaults.timeout).toBe(10 * SECOND_MS);
  });

  test('P3: only our own server is probed, and only while it seems to be away', async () => {
    const app = await launch();
    const { reachabilityUrl, reachabilityShouldRun } = phone.netInfoSettings!;
    expect(reachabilityUrl).toBe(`${app.apiUrl}/health`);
    expect(reachabilityShouldRun()).toBe(false);

    phone.connected = false;
    await app.perform(refreshAll());
    expect([app.select(selectOnline), reachabilityShouldRun()]).toEqual([false, true]);
    setAppState('background');
    expect(reachabilityShouldRun()).toBe(false);
  });

  test('off the screen, nothing retries or listens', async () => {
    const app = await launch();
    app.server.intercept = () => [503];
    await after(() => app.store.dispatch(setLineAlert('main', true)));

    app.server.calls = [];
    await after(() => setAppState('background'), 10 * MINUTE_MS);
    expect([app.server.calls, app.server.sockets.size]).toEqual([[], 0]);
  });
});

describe('the catalog', () => {
  test("L2: the server's replaces the bundled one when the version differs, and favourites stay", async () => {
    const first = await launch();
    await first.perform(toggleFavorite({ stationId: 'shiomi', direction: 'minato:up' }));
    expect(first.select(selectCatalog)).toBe(catalog);

    const stations = catalog.stations.filter(({ id }) => id !== 'shiomi');
    first.server.catalog = { ...catalog, version: 'spring', stations };
    const second = await first.relaunch();
    setAirplaneMode(true);
    const app = await second.relaunch();
    expect(app.select(selectCatalog)).toEqual(first.server.catalog);
    expect(app.select(selectFavorites)).toMatchObject([{ stationId: 'shiomi' }]);
  });
});

describe("the server's clock", () => {
  test("T2: now follows the server's clock, not the phone's", async () => {
    const app = await launch({ clockErrorMs: -5 * HOUR_MS });
    const { result } = await mounted(app, () => useNow(MINUTE_MS));
    expect(result.current).toBe(NOW);
    await after(() => (app.server.now += MINUTE_MS), MINUTE_MS);
    expect(result.current).toBe(NOW + MINUTE_MS);
  });

  test('T2: a reply that is read late, as by a suspended app, does not set the clock back', async () => {
    const app = await launch();
    const { adapter } = app.server;
    app.http.defaults.adapter = (config) => adapter(config).finally(() => (app.server.now += HOUR_MS));
    await app.perform(api.endpoints.status.initiate());
    expect(app.select(selectClockOffset)).toBe(0);
  });
});
