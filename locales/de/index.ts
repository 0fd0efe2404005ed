export { common } from './common';
export { deadline } from './deadline';
export { errors } from './errors';
