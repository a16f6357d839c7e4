export * from './colors';
export * from './layout';
export * from './motion';
export * from './shadows';
export * from './typography';
