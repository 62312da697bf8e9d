import { HOUR_MS, POSITION_GONE_AFTER_MS } from '@noriba/contract';
import type { Instant } from '../network';
import { placeVehicle, type VehicleReport } from '../realtime';
import type { Overlay } from './overlay';
import type { Timed } from './timedMemo';
import type { Sighting } from './types';

/** A vehicle that carries a train's number this long before its start is not yet that train. */
const SHOWN_BEFORE_START_MS = 2 * HOUR_MS;

export interface SightingSources {
  overlay: Overlay;
  vehicles: readonly VehicleReport[];
}

export function sightingsAt(
  { overlay, vehicles }: SightingSources,
  now: Instant,
): Timed<ReadonlyMap<string, Sighting>> {
  const sightings = new Map<string, Sighting>();
  const turningPoints: Instant[] = [];
  for (const vehicle of vehicles) {
    const train = overlay.train(vehicle.run, vehicle.day);
    const { calls } = train;
    const { observedAt } = vehicle;
    if (observedAt < calls[0].departure - SHOWN_BEFORE_START_MS) continue;
    if (calls.every((call) => call.departureCancelled)) continue;

    // Some feeds stamp every train with the feed's own time, hours after it has arrived.
    const goneAt = Math.min(observedAt, calls[calls.length - 1].expectedArrival) + POSITION_GONE_AFTER_MS + 1;
    turningPoints.push(goneAt);
    const place = now < goneAt && placeVehicle(vehicle, calls);
    if (place)
      sightings.set(train.id, {
        ...place,
        train,
        observedAt,
        cars: vehicle.cars ?? train.formation?.cars ?? null,
      });
  }
  return { value: sightings, turningPoints };
}
