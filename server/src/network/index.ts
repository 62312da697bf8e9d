export { operatorSchema, type OperatorFile } from './operatorSchema';
export * from './types';
