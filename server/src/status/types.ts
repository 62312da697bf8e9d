import type { LineState } from '@noriba/contract';
import type { Feature } from '../feature';
import type { Day, Gap, Instant, Line, Route, Run, Station } from '../network';

/** A suspended section of one line. */
export interface Suspension {
  incidentId: string;
  line: Line;
  gaps: readonly Gap[];
  since: Instant;
  resumeEstimate: Instant | null;
  altLines: readonly Line[];
}

/** What one selector of a NO_SERVICE alert cancels. The fields that it has apply together. */
export interface ServiceCut {
  /** Open ends are infinite. */
  periods: readonly { start: Instant; end: Instant }[];
  runs?: readonly Run[];
  day?: Day;
  /** One trip of a chained run. */
  tripId?: string;
  route?: Route;
  directionId?: number;
  /** With it only the calls there are cancelled; without it, whole trips. */
  station?: Station;
  /** One platform of `station`. */
  stopId?: string;
}

export interface Status extends Feature {
  /** The same array until a suspension or a line's state changes. */
  suspensions(): readonly Suspension[];
  stateOf(line: Line): LineState;
}
