export { deleteInBatches } from './deleteInBatches';
export { codeOf, DatabaseSetupError, isDatabaseAway, withoutQuery } from './errors';
export { lockWrites, shareWritesLock } from './lockWrites';
export { openDatabase } from './openDatabase';
export type * from './types';
