import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../support/eventually';
import { healthOf, untilDispatched } from '../support/health';
import { lineIdsOf, suspend } from '../support/incidents';
import { openLive } from '../support/live';
import { alertEntity, startFeedHost } from '../support/realtime';
import { startRig, storiesOf } from './support/rig';

const EVERY_TRAIN_LATE = alertEntity('wind', {
  effect: 'SIGNIFICANT_DELAYS',
  on: [{ routeType: 2 }],
  header: 'Wind',
});

test('Fault 2: of two servers one polls, both tell their devices, and the survivor takes over', async () => {
  const { startServer, deliveries } = await startRig();
  const feeds = await startFeedHost();
  onTestFinished(feeds.close);
  feeds.publish('alerts', [], Date.now() - 5000);
  const pollers = () => [...new Set(feeds.requests.map(({ headers }) => headers['x-server']))];

  // Both start together on an empty database, so both try to migrate it.
  const servers = await Promise.all(
    ['a', 'b'].map(async (name) => {
      const server = await startServer({
        GTFS_RT_ALERTS_URL: feeds.urls.alerts,
        GTFS_RT_HEADERS: `x-server: ${name}`,
      });
      return { ...server, name, leads: (await healthOf(server)).database.leader };
    }),
  );
  const [leader, follower] = servers[0].leads ? servers : servers.toReversed();
  expect([leader.leads, follower.leads]).toEqual([true, false]);

  const [line] = await lineIdsOf(leader);
  const [one, other, bystander] = await Promise.all([1, 2, 3].map(() => leader.registerDevice()));
  const onLeader = await openLive(leader.url, one);
  const onFollower = await openLive(follower.url, other);
  const unsubscribed = await openLive(follower.url, bystander);
  await Promise.all([one.subscribe([line]), other.subscribe([line])]);

  await suspend(leader, 'first', [line]);
  await suspend(follower, 'second', [line]);
  for (const live of [onLeader, onFollower]) {
    await eventually(() => live.notices().map(({ incidentId }) => incidentId)).toEqual(['first', 'second']);
    await eventually(() => live.statuses().at(-1)).toMatchObject({ lineId: line, state: 'suspended' });
  }
  await untilDispatched(leader);
  await eventually(pollers).toEqual([leader.name]);

  await leader.end('SIGKILL');
  feeds.publish('alerts', [EVERY_TRAIN_LATE], Date.now());
  await eventually(() => onFollower.notices()).toHaveLength(3);
  await untilDispatched(follower);

  expect(pollers()).toEqual([leader.name, follower.name]);
  expect([...deliveries().keys()].sort()).toEqual([one.pushChannelId, other.pushChannelId].sort());
  expect(storiesOf(deliveries().values())).toEqual(['disruption disruption disruption']);
  expect(unsubscribed.notices()).toEqual([]);
});
