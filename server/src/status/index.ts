export { routesOf } from './alerts/lineTrains';
export { serviceCutsOf } from './alerts/serviceCuts';
export { createStatus } from './createStatus';
export type * from './types';
