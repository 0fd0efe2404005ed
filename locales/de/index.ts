export { auth } from './auth';
export { common } from './common';
export { deadline } from './deadline';
export { errors } from './errors';
export { onboarding } from './onboarding';
