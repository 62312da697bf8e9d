import { MINUTE_MS } from '@noriba/contract';
import { gapsBetween } from '@noriba/server/network';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { networkIn, TEST_TIME } from '../../test/support/devStack';
import { obstaclesOf, type Conditions } from './conditions';
import { planWorking } from './plan';
import { stepsOfHop } from './track';
import { whereabouts } from './whereabouts';
import { arrivalOf, departureOf, workingKey, workingsBetween } from './workings';

const network = await networkIn();
const now = Date.parse(TEST_TIME);
const main = network.lineById.get('main')!;
const workings = workingsBetween(network, now, now).filter(({ run }) =>
  run.pattern.hops.some(({ line }) => line === main),
);
const CALM: Conditions = {
  now,
  everydayDelays: false,
  slowZones: [],
  blockages: [],
  setbacks: new Map(),
  orders: new Map(),
};
const minutesOn = (minutes: number) => new Date(now + minutes * MINUTE_MS).toISOString();

const troubles = fc
  .record({
    working: fc.nat(workings.length - 1),
    state: fc.constantFrom('delayed', 'partial'),
    first: fc.nat(main.stations.length - 7),
    length: fc.integer({ min: 1, max: 6 }),
    age: fc.nat(60),
    resumesIn: fc.option(fc.integer({ min: -10, max: 60 })),
    setback: fc.nat(20),
  })
  .map(({ state, first, length, age, resumesIn, setback, ...picked }) => {
    const working = workings[picked.working];
    const [from, to] = [main.stations[first], main.stations[first + length]];
    const incident = {
      sections: [{ lineId: 'main', state, fromStationId: from.id, toStationId: to.id }],
      occurredAt: minutesOn(-age),
      resumeEstimate: resumesIn === null ? null : minutesOn(resumesIn),
    };
    const since = Date.parse(incident.occurredAt);
    const setbacks = new Map([[workingKey(working), { since, minutes: setback }]]);
    const conditions = { ...CALM, everydayDelays: true, setbacks, ...obstaclesOf(network, [incident], now) };
    const closed = state === 'partial' ? gapsBetween(main, from, to) : [];
    // A function, so that a failure prints no network.
    return () => ({ working, since, closed, plan: planWorking(network, working, conditions) });
  });

test('on a calm day every train keeps to the timetable, and is somewhere', () => {
  expect(workings.length).toBeGreaterThan(20);
  for (const working of workings) {
    const plan = planWorking(network, working, CALM);
    expect(plan.map(({ departure }) => departure)).toEqual(
      plan.map((_, call) => departureOf(network, working, call)),
    );
    expect(whereabouts(working, plan, now)).not.toBeNull();
  }
});

test('whatever goes wrong, no train is early, and none makes up time', () => {
  fc.assert(
    fc.property(troubles, (trouble) => {
      const { working, plan } = trouble();
      const lateness = plan.flatMap(({ arrival, departure }, call) => [
        arrival - arrivalOf(network, working, call),
        departure - departureOf(network, working, call),
      ]);
      expect(lateness[0]).toBeGreaterThanOrEqual(0);
      expect(lateness).toEqual(lateness.toSorted((a, b) => a - b));
    }),
    { numRuns: 500 },
  );
});

test('a train only moves forward, and enters no gap while it is closed', () => {
  fc.assert(
    fc.property(troubles, (trouble) => {
      const { working, plan, since, closed } = trouble();
      const gapsSeen = [];
      let progress = 0;
      for (let time = since; time <= now; time += MINUTE_MS / 2) {
        const place = whereabouts(working, plan, time);
        const reached = place ? place.call + (place.share ?? 1) : progress;
        expect(reached).toBeGreaterThanOrEqual(progress);
        progress = reached;
        const steps = place?.share ? stepsOfHop(working.run.pattern, place.call - 1) : [];
        gapsSeen.push(steps.find(({ endShare }) => place!.share! <= endShare)?.crossing.gap);
      }
      expect(gapsSeen.filter((gap) => gap && gap !== gapsSeen[0] && closed.includes(gap)).length).toBe(0);
    }),
    { numRuns: 500 },
  );
});
