import type { Notice } from '@noriba/contract';
import type { OpenTarget } from './types';

export function targetOf({ watchId, incidentId, lineIds }: Notice): OpenTarget {
  return watchId ? { watchId } : { incidentId, lineIds };
}
