export { createFeeds } from './createFeeds';
export { decodeFeed } from './decodeFeed';
export * from './matching';
export * from './types';
