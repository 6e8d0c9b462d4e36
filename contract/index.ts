export * from './errors';
export * from './limits';
export * from './request';
export * from './result';
