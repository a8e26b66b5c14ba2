export { common } from './common';
export { typing } from './typing';
