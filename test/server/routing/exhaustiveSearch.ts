import { MINUTE } from './randomRailway';

const MAX_RIDES = 12;

function runsOnFrom(train, call, closures) {
  const isClosed = closures.some(
    ({ gaps, since, until }) =>
      train.run.pattern.hops[call].crossings.some(({ gap }) => gaps.includes(gap)) &&
      train.calls[call].expectedDeparture < until &&
      train.calls[call + 1].expectedArrival > since,
  );
  return !isClosed && !train.calls[call].onwardCancelled;
}

/** Everywhere that a rider who is aboard at a call can get off, through trains included. */
function exitsAfter(railway, train, call, joined = []) {
  const { pattern, continuesAs } = train.run;
  if (call === train.calls.length - 1) {
    const next = railway.trains.find(({ run, day }) => run === continuesAs[0] && day === train.day);
    const goesOn =
      next &&
      !joined.includes(next) &&
      !train.calls[call].arrivalCancelled &&
      !next.calls[0].departureCancelled &&
      next.calls[0].expectedDeparture >= train.calls[call].expectedArrival;
    return goesOn ? exitsAfter(railway, next, 0, [...joined, next]) : [];
  }
  if (!runsOnFrom(train, call, railway.closures)) return [];
  const { expectedArrival: arrival, arrivalCancelled } = train.calls[call + 1];
  const here =
    pattern.access[call + 1] & 2 && !arrivalCancelled ? [{ to: pattern.stations[call + 1], arrival }] : [];
  return [...here, ...exitsAfter(railway, train, call + 1, joined)];
}

export function everyRide(railway, bus) {
  return railway.trains
    .filter(({ run }) => bus || run.pattern.mode === 'rail')
    .flatMap((train) =>
      train.calls.slice(0, -1).flatMap(({ expectedDeparture: departure, departureCancelled }, call) => {
        const { access, stations } = train.run.pattern;
        if (!(access[call] & 1) || departureCancelled) return [];
        return exitsAfter(railway, train, call).map((exit) => ({ from: stations[call], departure, ...exit }));
      }),
    );
}

/** The time from stepping off at one station to boarding at the same or another, as a table. */
export function changeTimes({ places, transfers }) {
  return places.map((north, from) =>
    places.map((otherNorth, to) => {
      const rule = transfers.findLast((transfer) => transfer.from === from && transfer.to === to);
      if (rule) return (rule.minutes ?? Infinity) * MINUTE;
      const meters = Math.abs(north - otherNorth);
      return meters > 1000 ? Infinity : Math.max(2, Math.ceil(meters / 70)) * MINUTE;
    }),
  );
}

/** For each number of rides and each last ride, the latest that one can set off. Nothing is pruned. */
export function everyJourney(rides, change, from, to) {
  const walk = (a, b) => (a === b ? 0 : change[a][b]);
  const journeys = [];
  let setOff = rides.map((ride) => ride.departure - walk(from, ride.from));
  for (let transfers = 0; transfers < MAX_RIDES; transfers++) {
    rides.forEach((ride, index) => {
      const journey = { departure: setOff[index], arrival: ride.arrival + walk(ride.to, to), transfers };
      if (Number.isFinite(journey.arrival - journey.departure)) journeys.push(journey);
    });
    const withOneMore = rides.map((ride, own) =>
      rides.reduce(
        (latest, before, index) =>
          before.arrival + change[before.to][ride.from] <= ride.departure
            ? Math.max(latest, setOff[index])
            : latest,
        setOff[own],
      ),
    );
    if (withOneMore.every((time, index) => time === setOff[index])) break;
    setOff = withOneMore;
  }
  return journeys;
}
