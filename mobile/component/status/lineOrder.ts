import { LINE_STATES, type ServiceStatus } from '@noriba/contract';

export interface LineGroups {
  /** The rider's own first, then the worst first. */
  disrupted: ServiceStatus[];
  mine: ServiceStatus[];
  others: ServiceStatus[];
}

export function groupLines(statuses: readonly ServiceStatus[], myLineIds: readonly string[]): LineGroups {
  const isMine = (status: ServiceStatus): boolean => myLineIds.includes(status.lineId);
  const urgency = (status: ServiceStatus): number =>
    LINE_STATES.indexOf(status.state) + (isMine(status) ? LINE_STATES.length : 0);
  const calm = statuses.filter((status) => status.state === 'normal');
  return {
    disrupted: statuses.filter((status) => status.state !== 'normal').sort((a, b) => urgency(b) - urgency(a)),
    mine: calm.filter(isMine),
    others: calm.filter((status) => !isMine(status)),
  };
}
