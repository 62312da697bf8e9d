export { isCancelledBetween } from './cancellations/cancellation';
export { isClosedDuring } from './closures';
export { createOperations } from './createOperations';
export { reservationUrl } from './reservationUrl';
export { createRunStore } from './runStore';
export { serviceDayAt } from './serviceDay';
export { hopValues, stretchesOf, type Stretch } from './stretches';
export { findRun, slotOf } from './trainIds';
export type * from './types';
