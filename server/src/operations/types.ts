import type { LineState } from '@noriba/contract';
import type { Transaction } from '../db';
import type { Feature } from '../feature';
import type { Crossing, Day, Formation, Instant, Line, Run, Station } from '../network';
import type { DatedRun } from '../realtime';
import type { Suspension } from '../status';

/** One call of a train, as it stands now. */
export interface Call {
  station: Station;
  canBoard: boolean;
  canAlight: boolean;
  arrival: Instant;
  departure: Instant;
  /** The timetable's where nothing is known. */
  expectedArrival: Instant;
  expectedDeparture: Instant;
  /** Whole minutes, never below 0. Null where the feed says nothing. */
  delayMin: number | null;
  platform: string | null;
  platformChanged: boolean;
  /** A train cut short here still arrives; one that starts here instead still departs. */
  arrivalCancelled: boolean;
  departureCancelled: boolean;
  /** It doesn't run from here to the next call. Riders stay aboard through a call that is only skipped. */
  onwardCancelled: boolean;
}

/** A run on one service date, with everything known about it laid over the timetable. */
export interface Train {
  id: string;
  /** For an added or duplicated trip, a run and pattern of its own, both with index -1. */
  run: Run;
  day: Day;
  /** In the order of the run's pattern. */
  calls: readonly Call[];
  formation: Formation | null;
}

export interface Closure extends Suspension {
  /** The resumption time, or the end of the service day if that is undetermined or has passed. */
  until: Instant;
}

/** Where a train was last seen. */
export interface Sighting {
  train: Train;
  observedAt: Instant;
  /** The gap that it is in. At a station: the gap ahead, or at its last the one behind. */
  crossing: Crossing;
  atStation: Station | null;
  /** The first call that it has not yet left. */
  currentCall: number;
  /** From the feed's carriage details, else from the formation. */
  cars: number | null;
}

/** One value for each hop from one call to a later one. */
export interface StretchChange<Value> {
  fromCall: number;
  toCall: number;
  value: Value;
}

/** Changes to one run on one date, to be made in this order. */
export interface RunChanges<Value> extends DatedRun {
  changes: readonly StretchChange<Value>[];
}

/** `runs` is null when alerts have changed, begun or ended, which may concern any train. */
export type CancellationHook = (tx: Transaction, runs: readonly DatedRun[] | null) => Promise<void>;

/** The timetable as it runs now. Boards, positions, express search and routing all ask here. */
export interface Operations extends Feature {
  /** Changes whenever any answer below may have, but for the mere passing of time. */
  revision(): number;
  train(run: Run, day: Day): Train;
  trainById(id: string): Train | null;
  /**
   * The trains whose times or calls differ from the timetable: late, cancelled in any part, or added.
   * It is the same array until any train changes; so is `closures`, until they do.
   */
  alteredTrains(day: Day): readonly Train[];
  closures(): readonly Closure[];
  /** Whether the train would meet a closed section between two of its calls. */
  crossesClosure(train: Train, fromCall: number, toCall: number): boolean;
  lineState(line: Line): LineState;
  /** By train id. Trains seen too long ago, or long since arrived, are left out. */
  sightings(): ReadonlyMap<string, Sighting>;

  /** The operator's word: true cancels a stretch, and false takes that back. */
  setCancelled(tx: Transaction, runs: readonly RunChanges<boolean>[]): Promise<void>;
  /** The runs for which the operator has posted a cancellation or a formation. Some appear twice. */
  postedRuns(): DatedRun[];
  /** What the operator has posted for a run: whether each hop is cancelled, and the formation. */
  postedFor(run: DatedRun): { cancelled: boolean[]; formationId: string | null };
  /** A formation is assigned to a whole run, whatever the stretch. */
  setFormations(tx: Transaction, runs: readonly RunChanges<Formation>[]): Promise<void>;
  /** The hook runs inside the transaction that stores the change. */
  whenCancellationsChange(hook: CancellationHook): void;
  /** Trains with their cancellations as the transaction sees them. Memory may trail by a moment. */
  trainsAsStored(tx: Transaction, runs: readonly DatedRun[]): Promise<Train[]>;
}
