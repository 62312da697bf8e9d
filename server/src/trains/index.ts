export { createTrains } from './createTrains';
