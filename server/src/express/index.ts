export { createExpress } from './createExpress';
