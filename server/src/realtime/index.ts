export { createFeeds } from './createFeeds';
export { decodeFeed } from './decodeFeed';
export * from './types';
