export * from './catalog';
export * from './common';
export * from './devices';
export * from './express';
export * from './notices';
export * from './routing';
export * from './status';
export * from './trains';
