export { callRange } from './calls';
export { matchTrip } from './matchTrip';
export { placeVehicle } from './placeVehicle';
export { matchTripUpdates } from './tripUpdates';
export type * from './types';
export { matchVehicles } from './vehicles';
