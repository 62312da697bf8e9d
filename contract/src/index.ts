// The app imports this file, so it must not pull zod in: schemas appear here as types only.
export type * from './schemas';
export * from './vocabulary';
export * from './rules/direction';
export * from './rules/durations';
export * from './rules/positionAge';
export * from './rules/searchWindow';
export * from './rules/watch';
