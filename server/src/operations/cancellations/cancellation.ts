import type { Run } from '../../network';
import { callNames, hopValues, stretchesOf, type Stretch } from '../stretches';
import type { Call, StretchChange, Train } from '../types';

/** One source's word on one train. */
export interface Cancellation {
  /** Where the train doesn't run. */
  stretches: Stretch<true>[];
  /** The names of the calls that it runs through without stopping. */
  skipped: string[];
}

export function cancelsAnything(cancellation: Cancellation | undefined): cancellation is Cancellation {
  return cancellation !== undefined && cancellation.stretches.length + cancellation.skipped.length > 0;
}

/** Gives `undefined` where nothing was ever cancelled, so that no row is stored for a train that just runs. */
export function reviseCancellation(
  run: Run,
  stored: Cancellation | undefined,
  changes: readonly StretchChange<boolean>[],
  skippedCalls: readonly number[] = [],
): Cancellation | undefined {
  const cuts = changes.map((change) => ({ ...change, value: change.value || null }));
  const revised = {
    stretches: stretchesOf(run, hopValues(run, stored?.stretches, cuts)),
    skipped: callNames(run).filter((_, call) => skippedCalls.includes(call)),
  };
  return stored || cancelsAnything(revised) ? revised : undefined;
}

/** A train is cancelled wherever any source says so. */
export function markCancelled(
  run: Run,
  calls: readonly Call[],
  cancellations: readonly Cancellation[],
): void {
  const skipped = new Set(cancellations.flatMap((cancellation) => cancellation.skipped));
  const isCut = hopValues(
    run,
    cancellations.flatMap((cancellation) => cancellation.stretches),
  );
  const names = callNames(run);
  const serves = (call: number): boolean => run.pattern.access[call] !== 0 && !skipped.has(names[call]);

  // It arrives only if it has come from a stop, and departs only if it will reach one.
  let hasServed = !skipped.has(names[0]);
  calls.forEach((call, index) => {
    call.onwardCancelled = isCut[index] === true;
    call.arrivalCancelled = !hasServed || skipped.has(names[index]);
    hasServed = !call.onwardCancelled && (hasServed || serves(index));
  });
  const last = calls.length - 1;
  let willServe = !skipped.has(names[last]);
  for (let index = last - 1; index >= 0; index--) {
    willServe &&= !calls[index].onwardCancelled;
    calls[index].departureCancelled = !willServe || skipped.has(names[index]);
    willServe ||= serves(index);
  }
  calls[0].arrivalCancelled = calls[0].departureCancelled;
  calls[last].departureCancelled = calls[last].arrivalCancelled;
}

/** Whether a rider can't make this ride. A stop that is skipped on the way doesn't concern them. */
export function isCancelledBetween({ calls }: Train, fromCall: number, toCall: number): boolean {
  if (calls[fromCall].departureCancelled || calls[toCall].arrivalCancelled) return true;
  for (let call = fromCall; call < toCall; call++) if (calls[call].onwardCancelled) return true;
  return false;
}
