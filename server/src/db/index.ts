export { deleteInBatches } from './deleteInBatches';
export { codeOf, DatabaseSetupError, isDatabaseAway, withoutQuery } from './errors';
export { lockWrites } from './lockWrites';
export { openDatabase } from './openDatabase';
export type * from './types';
