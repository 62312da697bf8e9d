import { searchWindow, type RunPatch, type RunReport, type SeatState } from '@noriba/contract';
import type { Clock } from '@noriba/server';
import { dateOfDay, dayOfDate, type Day, type Network, type Run } from '@noriba/server/network';
import type { OperatorClient } from '../operatorClient';
import { between, chance } from './chance';
import { lastCall, reportsByWorking, workingKey, type Working } from './workings';

const SHARE_OF_SWAPPED_FORMATIONS = 0.15;

/** Every limited express that a rider can find today, from yesterday's last trains on. */
function bookableWorkings(network: Network, today: Day): Working[] {
  const { lastStandardDate, lastPremiumDate } = searchWindow(dateOfDay(today), network.express.windowDays);
  const expresses = network.runs.filter(({ express }) => express && !express.special);
  const workings: Working[] = [];
  for (let day = today - 1; day <= dayOfDate(lastPremiumDate); day++) {
    const premiumOnly = day > dayOfDate(lastStandardDate);
    for (const run of expresses) {
      if (premiumOnly && !run.express?.premium) continue;
      if (network.calendar.runsOn(run.service, day)) workings.push({ run, day });
    }
  }
  return workings;
}

function stateAt(demand: number): SeatState {
  if (demand > 0.92) return 'full';
  return demand > 0.68 ? 'few' : 'available';
}

/** The whole run's state, then that of its second half, where some riders have left. */
function seatsOf(network: Network, working: Working): Partial<RunPatch>[] {
  const { run, day } = working;
  const draw = (run.express?.premium ? 0.12 : 0) + (network.calendar.kindOf(day) === 'holiday' ? 0.08 : 0);
  const demand = chance('seats', workingKey(working)) + draw;
  const [seatState, laterState] = [stateAt(demand), stateAt(demand - 0.05)];
  const [from, to] = [Math.floor(lastCall(run) / 2), lastCall(run)].map((call) => run.stops[call].station.id);
  if (laterState === seatState || from === to) return [{ seatState }];
  return [{ seatState }, { fromStationId: from, toStationId: to, seatState: laterState }];
}

/** Mostly the timetable's stock, and now and then that of another train of the same class. */
function formationOf(working: Working, sameClass: readonly Run[]): string | undefined {
  const key = workingKey(working);
  const swapped = chance('swap', key) < SHARE_OF_SWAPPED_FORMATIONS;
  const lender = swapped ? sameClass[between(0, sameClass.length - 1, 'lender', key)] : working.run;
  return (lender.formation ?? working.run.formation)?.id;
}

/** Fills in only what the server lacks, so whatever was set by hand stays. */
function missingFacts(
  network: Network,
  workings: readonly Working[],
  posted: readonly RunReport[],
): RunPatch[] {
  const reports = reportsByWorking(posted);
  const [standard, premium] = [false, true].map((isPremium) =>
    network.runs.filter(({ express }) => express?.premium === isPremium && !express.special),
  );
  return workings.flatMap((working) => {
    const report = reports.get(workingKey(working));
    const facts = report?.seats.some(Boolean) ? [] : seatsOf(network, working);
    const formationId =
      !report?.formationId && formationOf(working, working.run.express?.premium ? premium : standard);
    if (formationId) facts[0] = { ...facts[0], formationId };
    return facts.map((fact) => ({ trainNo: working.run.key, date: dateOfDay(working.day), ...fact }));
  });
}

/** Says again what the server holds for one hop, which shows that the seat system is alive. */
function heartbeat(working: Working, posted: readonly RunReport[]): RunPatch[] {
  const report = reportsByWorking(posted).get(workingKey(working));
  const seatState = report?.seats.find(Boolean);
  if (!report || !seatState) return [];
  const hop = report.seats.indexOf(seatState);
  const [fromStationId, toStationId] = [hop, hop + 1].map((call) => working.run.stops[call].station.id);
  return [{ trainNo: report.trainNo, date: report.date, fromStationId, toStationId, seatState }];
}

/** The operator's seat system. Each call posts the whole window if the date is new, else a sign of life. */
export function createSeatSystem(
  network: Network,
  clock: Clock,
  operator: OperatorClient,
): () => Promise<void> {
  let postedOn: Day | undefined;

  return async () => {
    const today = network.calendar.dayAt(clock.now());
    const window = bookableWorkings(network, today);
    const last = window.at(-1);
    if (!last) return;
    const workings = today === postedOn ? [last] : window;
    const posted = await operator.runs(workings[0].day, last.day);
    await operator.patchRuns([...missingFacts(network, workings, posted), ...heartbeat(last, posted)]);
    postedOn = today;
  };
}
