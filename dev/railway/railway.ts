import { HOUR_MS, MINUTE_MS } from '@noriba/contract';
import type { Clock } from '@noriba/server';
import { dayOfDate, type Network } from '@noriba/server/network';
import { findRun } from '@noriba/server/operations';
import { encodeEntities, type Entity } from '../feeds/protobuf';
import type { FeedSources } from '../feeds/switchboard';
import { OperatorRefusal, type OperatorClient } from '../operatorClient';
import { obstaclesOf, type Conditions, type Setback } from './conditions';
import { tripUpdateEntities, vehicleEntity } from './entities';
import { planWorking, type PlannedCall } from './plan';
import { whereabouts } from './whereabouts';
import { reportsByWorking, workingKey, workingsBetween, type Working } from './workings';

/** The operator's trains and the feeds that tell of them. */
export interface Railway {
  sources: Required<FeedSources>;
  /** What the alerts feed holds, by entity id. */
  alerts: Map<string, Entity>;
  /** Makes a train that late from now on. 0 takes the delay back. */
  delay(train: { trainNo: string; date: string }, minutes: number): void;
  delayOf(working: Working): number;
}

/** No train is later than this unless a blockage has caught it. */
const LONGEST_DELAY_MS = 15 * MINUTE_MS;
const LONGEST_HOLD_MS = 3 * HOUR_MS;
const FORECAST_MS = HOUR_MS;

export function createRailway(parts: {
  network: Network;
  clock: Clock;
  operator: Pick<OperatorClient, 'incidents' | 'runs'>;
  everydayDelays: boolean;
}): Railway {
  const { network, clock, operator, everydayDelays } = parts;
  const alerts = new Map<string, Entity>();
  const setbacks = new Map<string, Setback & Working>();

  /** Asks the server, so that the trains obey an incident or a cancellation whoever posted it. */
  async function readConditions(): Promise<Conditions> {
    const now = clock.now();
    const today = network.calendar.dayAt(now);
    const [incidents, runs] = await Promise.all([operator.incidents(), operator.runs(today - 1, today + 1)]);
    const orders = reportsByWorking(runs);
    return { now, everydayDelays, setbacks, orders, ...obstaclesOf(network, incidents, now) };
  }

  async function feedOf(
    describe: (working: Working, plan: PlannedCall[], conditions: Conditions) => Entity[],
  ): Promise<Uint8Array> {
    const conditions = await readConditions();
    const { now, blockages } = conditions;
    const heldSince = Math.max(now - LONGEST_HOLD_MS, Math.min(now, ...blockages.map(({ since }) => since)));
    const workings = workingsBetween(network, heldSince - LONGEST_DELAY_MS, now + FORECAST_MS)
      .filter((working) => !setbacks.has(workingKey(working)))
      .concat([...setbacks.values()]);
    const entities = workings.flatMap((working) =>
      describe(working, planWorking(network, working, conditions), conditions),
    );
    return encodeEntities(entities, now);
  }

  return {
    alerts,
    delay({ trainNo, date }, minutes): void {
      const working = findRun(network, trainNo, dayOfDate(date));
      if (!working) throw new OperatorRefusal(`Train ${trainNo} does not run on ${date}.`);
      if (minutes === 0) setbacks.delete(workingKey(working));
      else setbacks.set(workingKey(working), { ...working, minutes, since: clock.now() });
    },
    delayOf: (working) => setbacks.get(workingKey(working))?.minutes ?? 0,
    sources: {
      alerts: () => encodeEntities([...alerts.values()], clock.now()),
      tripUpdates: () =>
        feedOf((working, plan, { now }) =>
          plan[plan.length - 1].arrival >= now || whereabouts(working, plan, now)
            ? tripUpdateEntities(network, working, plan)
            : [],
        ),
      vehiclePositions: () =>
        feedOf((working, plan, { now, orders }) => {
          const place = whereabouts(working, plan, now);
          if (!place) return [];
          const assigned = network.formationById.get(orders.get(workingKey(working))?.formationId ?? '');
          return [vehicleEntity(working, place, assigned ?? working.run.formation, now)];
        }),
    },
  };
}
