import fc from 'fast-check';
import { expect, test } from 'vitest';
import { smallNetwork } from '../../../test/support/gtfs';
import { encodeFeed } from '../../../test/support/realtime';
import { decodeFeed, matchVehicles } from '../realtime';
import { cancelsAnything } from './cancellations/cancellation';
import { cancellationFromReports } from './cancellations/fromTripUpdates';
import { createOverlay } from './overlay';
import { readTripUpdates } from './reportedTrains';
import { sightingsAt } from './sightings';

const NOW = Date.parse('2027-01-07T08:10:00+09:00');
const some = <Fields extends object>(fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }) =>
  fc.record(fields, { requiredKeys: [] });

const seconds = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: -3600, max: 3600 }).map((shift) => NOW / 1000 + shift) },
  fc.maxSafeNat(),
);
const delay = fc.oneof(fc.integer({ min: -600, max: 3600 }), fc.integer());
const stopId = fc.constantFrom(
  'central_1',
  'park_1',
  'junction_3',
  'hill',
  'cape_1',
  'harbor_1',
  'bus:school',
  'nowhere',
  '',
);
const startTime = fc.constantFrom('08:00:00', '8:20', '99:99:99', 'soon');
const trip = some({
  tripId: fc.constantFrom('tM0800D', 'tR1', 't2001', 'M0800U', 'stranger', '\0', ''),
  routeId: fc.constantFrom('main-local', 'swift', 'none'),
  startDate: fc.constantFrom('20270107', '20270106', '20270231', '00000101', '99991231', 'today'),
  startTime,
  scheduleRelationship: fc.integer({ min: 0, max: 9 }),
});
const event = some({ delay, time: seconds, scheduledTime: seconds });
const call = some({
  stopId,
  stopSequence: fc.nat(8),
  arrival: event,
  departure: event,
  scheduleRelationship: fc.nat(3),
});
const entity = fc.record(
  {
    id: fc.constantFrom('1', '1001', 'x'),
    tripUpdate: fc.record(
      { trip, delay, stopTimeUpdate: fc.array(call, { maxLength: 6 }), tripProperties: some({ startTime }) },
      { requiredKeys: ['trip'] },
    ),
    vehicle: some({
      trip,
      stopId,
      currentStopSequence: fc.nat(8),
      currentStatus: fc.nat(2),
      timestamp: seconds,
      position: fc.record({
        latitude: fc.oneof(fc.constant(35), fc.float()),
        longitude: fc.double({ min: 138.9, max: 139.3 }),
      }),
    }),
  },
  { requiredKeys: ['id'] },
);

test('B7, B8: whatever a feed says, every entity is counted, no train runs backwards, and each stays on its track', async () => {
  const network = await smallNetwork();
  let trainsSeen = 0;
  fc.assert(
    fc.property(fc.array(entity, { maxLength: 8 }), (entities) => {
      const { snapshot } = decodeFeed(encodeFeed(entities, NOW), NOW);
      const tripUpdates = readTripUpdates(network, snapshot);
      const vehicles = matchVehicles(network, snapshot, tripUpdates.extras);
      expect(tripUpdates.matched + tripUpdates.unmatchedIds.length).toBe(
        snapshot.entities.filter((each) => each.tripUpdate).length,
      );

      const cancellations = { of: () => [], runsAffected: () => [] };
      const overlay = createOverlay(network, { tripUpdates, cancellations, formationOf: () => null });
      for (const reported of tripUpdates.byId.values()) {
        const cancellation = cancellationFromReports(network.calendar, reported, undefined, NOW);
        const { calls } = overlay.trainWith(reported, [cancellation].filter(cancelsAnything));
        const times = calls.flatMap((each) => [each.expectedArrival, each.expectedDeparture]);
        expect(times.every(Number.isFinite)).toBe(true);
        expect(times).toEqual(times.toSorted((a, b) => a - b));
      }
      for (const { train, crossing, currentCall } of sightingsAt(
        { overlay, vehicles: vehicles.reports },
        NOW,
      ).value.values()) {
        expect(train.run.pattern.hops.some(({ crossings }) => crossings.includes(crossing))).toBe(true);
        expect(currentCall).toBeLessThan(train.calls.length);
        trainsSeen++;
      }
    }),
    { numRuns: 1500 },
  );
  expect(trainsSeen).toBeGreaterThan(20);
});
