export { buildChanges, DEFAULT_CHANGE_RULES, NEVER, type Changes } from './changes';
export { createRouter, type Search, type Searcher } from './router';
export { createRouting } from './routes';
