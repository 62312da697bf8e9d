import type { IncidentInput, RunPatch } from '@noriba/contract';
import { loadNetwork, type Network } from '@noriba/server/network';
import type { FeedKind } from '@noriba/server/realtime';
import { pino } from 'pino';
import { BUNDLED_NETWORK_DIR } from '../../dev/command/flags';
import { loadReplay } from '../../dev/feeds/replay';
import { startDevStack } from '../../dev/stack';
import { clientOf, OPERATOR_TOKEN, type TestClient } from './client';
import { createTestDatabase } from './database';
import { encodeFeed, type Entity } from './realtime';

export const TEST_TIME = '2027-01-07T08:14:00+09:00';

export interface TestStackOptions {
  /** The clock is held here. By default TEST_TIME, or a replay's own time. */
  at?: string;
  /** Whether the incidents and delays of `npm run dev` are under way. */
  scenario?: boolean;
  /** A folder, or a loaded network. By default the bundled one. */
  network?: string | Network;
  /** A folder of captured feeds. */
  replay?: string;
  corsOrigins?: string[];
}

const networks = new Map<string, Promise<Network>>();

export function networkIn(folder = BUNDLED_NETWORK_DIR): Promise<Network> {
  if (!networks.has(folder)) networks.set(folder, loadNetwork(folder));
  return networks.get(folder)!;
}

/** The dev stack on a throw-away database. Each helper resolves once the server's answers show its effect. */
export async function startTestStack(options: TestStackOptions = {}) {
  const replay = options.replay ? await loadReplay(options.replay) : undefined;
  const network = typeof options.network === 'object' ? options.network : await networkIn(options.network);
  const database = await createTestDatabase();
  const loggedErrors: string[] = [];
  const stack = await startDevStack({
    network,
    replay,
    databaseUrl: database.url,
    http: { operatorToken: OPERATOR_TOKEN, corsOrigins: options.corsOrigins },
    at: replay && !options.at ? replay.at : Date.parse(options.at ?? TEST_TIME),
    calm: !options.scenario,
    pollEveryMs: 3_600_000,
    log: pino({ level: 'error' }, { write: (line) => void loggedErrors.push(line) }),
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const { clock, feeds, operator } = stack;
  const client: TestClient = clientOf(stack.apiUrl);

  function settled<Args extends unknown[], Result>(act: (...args: Args) => Result) {
    return async (...args: Args): Promise<Awaited<Result>> => {
      const result = await act(...args);
      await stack.settle();
      return result;
    };
  }

  return {
    ...client,
    network,
    apiUrl: stack.apiUrl,
    standInUrl: stack.standInUrl,
    databaseUrl: database.url,
    loggedErrors,
    /** What the server has posted to the push gateway. */
    pushed: stack.gateway.batches,
    operator: settled(client.operator),
    putIncident: settled((id: string, incident: IncidentInput) => operator.putIncident(id, incident)),
    resolveIncident: settled(operator.resolveIncident),
    patchRuns: settled((...patches: RunPatch[]) => operator.patchRuns(patches)),
    delayTrain: settled((train: { trainNo: string; date: string }, minutes: number) =>
      stack.railway!.delay(train, minutes),
    ),
    clock: {
      now: clock.now,
      set: settled(clock.set),
      advance: settled(clock.advance),
      setRunning: settled(clock.setRunning),
    },
    feeds: {
      kill: settled((kind: FeedKind) => feeds.divert(kind, 'dead')),
      /** Serves these entities in place of the simulated railway's. */
      publish: settled((kind: FeedKind, entities: Entity[]) =>
        feeds.divert(kind, () => encodeFeed(entities, clock.now())),
      ),
      revive: settled(feeds.restore),
    },
    close: () => stack.close().finally(database.drop),
  };
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
