export { createFeeds } from './createFeeds';
export { decodeFeed } from './decodeFeed';
export * from './matching';
export { stationOfStop } from './matching/calls';
export { given } from './matching/fields';
export * from './types';
