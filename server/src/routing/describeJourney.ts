import { LINE_STATES, type Journey, type Language, type RideLeg } from '@noriba/contract';
import type { Network } from '../network';
import type { Operations, Train } from '../operations';
import { walkMeters } from './changes';
import { linesOf, type Itinerary, type RideStep, type WalkStep } from './itinerary';
import { arrivalAt, departureAt, type Ride, type Stage } from './paths';

const TIGHT_SPARE_SECONDS = 60;

interface Context {
  network: Network;
  operations: Operations;
  language: Language;
}

type Stretch = Pick<RideLeg, 'from' | 'to' | 'depTime' | 'arrTime'>;

export function throughOf(ride: Ride, { stations }: Network): RideLeg['through'] {
  return linesOf(ride)
    .slice(1)
    .map(({ line, station }) => ({ stationId: stations[station].id, lineId: line.id }));
}

function worstDisruption(ride: Ride, operations: Operations): RideLeg['disruption'] {
  const [{ lineId, state }] = linesOf(ride)
    .map(({ line }) => ({ lineId: line.id, state: operations.lineState(line) }))
    .sort((a, b) => LINE_STATES.indexOf(b.state) - LINE_STATES.indexOf(a.state));
  return state === 'normal' ? null : { lineId, state };
}

export function describeJourney(itinerary: Itinerary, { network, operations, language }: Context): Journey {
  const { calendar, stations } = network;
  const timeOf = (seconds: number): string => calendar.format(itinerary.start + seconds * 1000);
  const idAt = ({ lane }: Stage, call: number): string => stations[lane.pattern.stations[call]].id;
  const trainOf = ({ trip }: Stage): Train => trip.train ?? operations.train(trip.run, trip.day);

  function stretchOf({ from, to, departure, arrival }: WalkStep | RideStep): Stretch {
    return {
      from: from.id,
      to: to.id,
      depTime: calendar.format(departure),
      arrTime: calendar.format(arrival),
    };
  }

  function stopsOf(ride: Ride): RideLeg['stops'] {
    const stops: RideLeg['stops'] = [];
    for (const stage of ride) {
      for (let call = stage.fromCall + 1; call <= stage.toCall; call++) {
        if (stage.lane.access[call])
          stops.push({ stationId: idAt(stage, call), time: timeOf(arrivalAt(stage, call)) });
      }
    }
    return stops.slice(0, -1);
  }

  function expressOf(ride: Ride): RideLeg['express'] {
    const stage = ride.find(({ trip }) => trip.run.express);
    if (!stage) return null;
    const { names, special } = stage.trip.run.express!;
    return {
      name: names[language],
      names,
      special,
      from: idAt(stage, stage.fromCall),
      to: idAt(stage, stage.toCall),
      depTime: timeOf(departureAt(stage, stage.fromCall)),
      arrTime: timeOf(arrivalAt(stage, stage.toCall)),
    };
  }

  function rideLeg(step: RideStep): RideLeg {
    const { ride } = step;
    const [first, last] = [ride[0], ride[ride.length - 1]];
    const train = trainOf(first);
    const boarding = train.calls[first.fromCall];
    return {
      mode: first.lane.pattern.mode,
      lineId: first.lane.pattern.hops[first.fromCall].line.id,
      ...stretchOf(step),
      trainId: train.id,
      type: first.trip.run.type,
      destinationId: idAt(last, last.lane.lastCall),
      depPlatform: boarding.platform,
      arrPlatform: (last === first ? train : trainOf(last)).calls[last.toCall].platform,
      delayMin: boarding.delayMin,
      stops: stopsOf(ride),
      through: throughOf(ride, network),
      tightChange: step.spareSeconds <= TIGHT_SPARE_SECONDS,
      disruption: worstDisruption(ride, operations),
      express: expressOf(ride),
    };
  }

  return {
    depTime: calendar.format(itinerary.departure),
    arrTime: calendar.format(itinerary.arrival),
    transfers: itinerary.transfers,
    legs: itinerary.steps.map((step) =>
      step.ride
        ? rideLeg(step)
        : { mode: 'walk', ...stretchOf(step), meters: walkMeters(step.from, step.to) },
    ),
  };
}
