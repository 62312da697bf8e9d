import type { Localized, RunPatch, SeatState } from '@noriba/contract';
import { Refusal } from '../../http';
import { dayOfDate, entryOf, type Formation, type Network, type Run } from '../../network';
import { findRun, slotOf, type RunChanges, type StretchChange } from '../../operations';
import type { DatedRun } from '../../realtime';
import type { RideCalls } from '../rides';

type Refuse = (status: number, code: string, messages: Localized) => Refusal;
type ChangesBySlot<Value> = Map<number, DatedRun & { changes: StretchChange<Value>[] }>;

/** The operator's entries, sorted by what they change. Each run appears once in a list. */
export interface RunAmendments {
  seats: RunChanges<SeatState>[];
  formations: RunChanges<Formation>[];
  cancellations: RunChanges<boolean>[];
}

function runOf(network: Network, { trainNo, date }: RunPatch, refuse: Refuse): DatedRun {
  const found = findRun(network, trainNo, dayOfDate(date));
  if (found) return found;
  throw refuse(
    404,
    'unknownTrain',
    network.runsByKey.has(trainNo)
      ? { en: 'the train does not run on that date.', ja: 'この列車は、その日には運転されません。' }
      : { en: 'the timetable has no train with that number.', ja: 'この列車番号は時刻表にありません。' },
  );
}

function stretchOf(network: Network, run: Run, patch: RunPatch, refuse: Refuse): RideCalls {
  const { stations } = run.pattern;
  const callAt = (id: string, from: number): number => {
    const station = network.stationById.get(id);
    if (!station)
      throw refuse(404, 'unknownStation', {
        en: `there is no station "${id}".`,
        ja: `駅「${id}」はありません。`,
      });
    if (stations.includes(station.index)) return stations.indexOf(station.index, from);
    throw refuse(422, 'notOnRun', {
      en: `the train does not call at "${id}".`,
      ja: `この列車は「${id}」に停車しません。`,
    });
  };
  const fromCall = patch.fromStationId === undefined ? 0 : callAt(patch.fromStationId, 0);
  const toCall =
    patch.toStationId === undefined ? stations.length - 1 : callAt(patch.toStationId, fromCall + 1);
  if (toCall > fromCall) return { fromCall, toCall };
  throw refuse(422, 'notOnRun', {
    en: 'the train must call at fromStationId before toStationId.',
    ja: 'fromStationId と toStationId は、列車の進む順に指定してください。',
  });
}

function formationOf(network: Network, id: string, refuse: Refuse): Formation {
  const formation = network.formationById.get(id);
  if (formation) return formation;
  throw refuse(404, 'unknownFormation', {
    en: `operator.json has no formation "${id}".`,
    ja: `編成「${id}」は operator.json にありません。`,
  });
}

/** Checks every entry before anything is written, so that one bad entry refuses them all. */
export function readPatches(network: Network, patches: readonly RunPatch[]): RunAmendments {
  const seats: ChangesBySlot<SeatState> = new Map();
  const formations: ChangesBySlot<Formation> = new Map();
  const cancellations: ChangesBySlot<boolean> = new Map();

  patches.forEach((patch, index) => {
    const { trainNo, date, seatState, formationId, cancelled } = patch;
    const refuse: Refuse = (status, code, { en, ja }) =>
      new Refusal(status, code, {
        en: `Entry ${index + 1} (train ${trainNo} on ${date}): ${en} Nothing was changed.`,
        ja: `${index + 1}件目（列車 ${trainNo}、${date}）：${ja}変更は行われていません。`,
      });
    const dated = runOf(network, patch, refuse);
    const { fromCall, toCall } = stretchOf(network, dated.run, patch, refuse);
    if ((seatState ?? formationId ?? cancelled) === undefined) {
      throw refuse(422, 'nothingToChange', {
        en: 'give at least one of cancelled, formationId and seatState.',
        ja: 'cancelled、formationId、seatState のいずれかを指定してください。',
      });
    }

    const slot = slotOf(network, dated);
    function add<Value>(bySlot: ChangesBySlot<Value>, value: Value): void {
      entryOf(bySlot, slot, () => ({ run: dated.run, day: dated.day, changes: [] })).changes.push({
        fromCall,
        toCall,
        value,
      });
    }
    if (seatState !== undefined) add(seats, seatState);
    if (formationId !== undefined) add(formations, formationOf(network, formationId, refuse));
    if (cancelled !== undefined) add(cancellations, cancelled);
  });
  return {
    seats: [...seats.values()],
    formations: [...formations.values()],
    cancellations: [...cancellations.values()],
  };
}
