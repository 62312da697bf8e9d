export { callRange } from './calls';
export { matchTrip } from './matchTrip';
export { placeVehicle } from './placeVehicle';
export { trackOf, type Step } from './track';
export { matchTripUpdates } from './tripUpdates';
export type * from './types';
export { matchVehicles } from './vehicles';
