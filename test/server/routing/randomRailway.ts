import fc from 'fast-check';

export const MINUTE = 60_000;
export const TODAY = 20_000;
export const DAYS = [TODAY - 1, TODAY, TODAY + 1];
export const STATION_COUNT = 7;

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const some = (item, minLength, maxLength) => fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
const sometimes = (item, oneIn) =>
  fc.noBias(fc.oneof({ arbitrary: fc.constant(null), weight: oneIn - 1 }, item));
const station = between(0, STATION_COUNT - 1);
const call = between(0, 4);
/** Minutes around either midnight of a service day, so that the days' trains meet. */
const minute = fc.noBias(fc.oneof(between(0, 100), between(1380, 1500), between(1380, 1500)));

const trouble = fc.record({
  day: fc.constantFrom(...DAYS),
  delay: sometimes(fc.record({ from: call, minutes: between(1, 25) }), 2),
  skipped: sometimes(call, 3),
  cancelled: sometimes(fc.record({ from: call, hops: between(1, 4) }), 3),
  isExtra: sometimes(fc.constant(true), 5),
});

const run = fc.record({
  start: minute,
  hopMinutes: some(between(0, 14), 4, 4),
  dwellMinutes: some(between(0, 3), 5, 5),
  days: between(1, 7),
  runsThrough: sometimes(between(0, 2), 2),
  trouble: sometimes(trouble, 3),
});

const pattern = fc.record({
  stations: some(station, 2, 5),
  startsAtLastEnd: fc.boolean(),
  access: some(fc.noBias(fc.constantFrom(3, 3, 3, 3, 3, 0, 1, 2)), 5, 5),
  isBus: sometimes(fc.constant(true), 5),
  runs: some(run, 1, 5),
});

export const railwayPlan = fc.record({
  /** Metres north of the first station. */
  places: some(
    between(0, 60).map((hundreds) => hundreds * 170),
    STATION_COUNT,
    STATION_COUNT,
  ),
  hoursToday: fc.constantFrom(24, 23, 25),
  patterns: some(pattern, 2, 7),
  transfers: some(
    fc.record({ from: station, to: station, minutes: fc.option(between(0, 9), { freq: 3 }) }),
    0,
    6,
  ),
  closures: some(
    fc.record({ pattern: between(0, 6), hop: call, since: minute, minutes: between(5, 1500) }),
    0,
    2,
  ),
});

export const question = fc.record({
  from: station,
  ahead: between(1, STATION_COUNT - 1),
  minute: fc.noBias(fc.oneof(minute, minute, between(1180, 1300), between(1580, 1700))),
  bus: fc.boolean(),
});

function buildPatterns(plan, gapBetween) {
  const patterns = [];
  const runs = [];
  for (const { stations: planned, startsAtLastEnd, access, isBus, runs: runPlans } of plan.patterns) {
    const stations = planned.with(0, (startsAtLastEnd && patterns.at(-1)?.stations.at(-1)) || planned[0]);
    const last = stations.length - 1;
    const built = {
      index: patterns.length,
      mode: isBus ? 'bus' : 'rail',
      stations: Int32Array.from(stations),
      access: Uint8Array.from(stations, (_, at) => access[at] & (at === 0 ? 1 : at === last ? 2 : 3)),
      hops: stations
        .slice(1)
        .map((to, at) => ({ crossings: isBus ? [] : [{ gap: gapBetween(stations[at], to) }] })),
      arrivals: new Int32Array(runPlans.length * stations.length),
      departures: new Int32Array(runPlans.length * stations.length),
      runs: [],
    };
    for (const runPlan of runPlans) {
      const offset = built.runs.length * stations.length;
      let time = runPlan.start;
      stations.forEach((_, at) => {
        built.arrivals[offset + at] = time * 60;
        built.departures[offset + at] = (time += runPlan.dwellMinutes[at]) * 60;
        time += runPlan.hopMinutes[at];
      });
      built.runs.push({ index: runs.length, pattern: built, offset, service: runPlan.days, plan: runPlan });
      runs.push(built.runs.at(-1));
    }
    patterns.push(built);
  }

  const leaves = (each) => each.pattern.departures[each.offset];
  for (const each of runs) {
    const ends = each.pattern.arrivals[each.offset + each.pattern.stations.length - 1];
    const next = runs
      .filter((other) => other !== each && other.pattern.stations[0] === each.pattern.stations.at(-1))
      .filter((other) => leaves(other) >= ends)
      .sort((a, b) => leaves(a) - leaves(b))[each.plan.runsThrough];
    each.continuesAs = next?.pattern.mode === each.pattern.mode ? [next] : [];
  }
  return { patterns, runs };
}

function buildTrain(run, day, start, { delay, skipped, cancelled } = {}) {
  const { stations, arrivals, departures } = run.pattern;
  const hopCancelled = (hop) =>
    Boolean(cancelled) && hop >= cancelled.from && hop < cancelled.from + cancelled.hops;
  const calls = Array.from(stations, (_, at) => {
    const late = delay && at >= delay.from ? delay.minutes * MINUTE : 0;
    const isSkipped = !cancelled && at === skipped;
    return {
      expectedArrival: start + arrivals[run.offset + at] * 1000 + late,
      expectedDeparture: start + departures[run.offset + at] * 1000 + late,
      arrivalCancelled: isSkipped || hopCancelled(Math.max(at - 1, 0)),
      departureCancelled: isSkipped || hopCancelled(Math.min(at, stations.length - 2)),
      onwardCancelled: hopCancelled(at),
    };
  });
  return { run, day, calls };
}

/** The parts of a network and of its live state that routing reads, and every train that runs. */
export function buildRailway(plan) {
  const stations = plan.places.map((north, index) => ({
    index,
    lat: 35 + north / 111_195,
    lon: 139,
    mode: 'rail',
  }));
  const gaps = {};
  const { patterns, runs } = buildPatterns(plan, (a, b) => (gaps[[a, b].sort().join()] ??= {}));
  const startOf = (day) => (day * 24 + (day > TODAY ? plan.hoursToday - 24 : 0)) * 60 * MINUTE;
  const runsOn = (service, day) => Boolean(service & (1 << DAYS.indexOf(day)));
  const instantAt = (minutes) => startOf(TODAY) + minutes * MINUTE;

  const trains = [];
  const altered = [];
  for (const each of runs) {
    const { trouble: change } = each.plan;
    for (const day of DAYS.filter((candidate) => runsOn(each.service, candidate))) {
      if (change?.day !== day || change.isExtra) trains.push(buildTrain(each, day, startOf(day)));
      if (change?.day !== day) continue;
      const extra = { ...each, index: -1, pattern: { ...each.pattern, index: -1 }, continuesAs: [] };
      altered.push(buildTrain(change.isExtra ? extra : each, day, startOf(day), change));
    }
  }

  const closures = plan.closures.map(({ pattern: index, hop, since, minutes }) => {
    const { hops } = patterns[index % patterns.length];
    const closed = hops[hop % hops.length].crossings.map(({ gap }) => gap);
    return { gaps: closed, since: instantAt(since), until: instantAt(since + minutes) };
  });

  return {
    instantAt,
    closures,
    trains: [...trains, ...altered],
    network: {
      stations,
      patterns,
      runs,
      calendar: { serviceCount: 8, runsOn, startOf, dayAt: () => TODAY },
      transfers: plan.transfers.map(({ from, to, minutes }) => ({
        from: stations[from],
        to: stations[to],
        seconds: minutes === null ? null : minutes * 60,
      })),
    },
    live: { closures: () => closures, alteredTrains: (day) => altered.filter((train) => train.day === day) },
  };
}
