export { auth } from './auth';
export { common } from './common';
export { deadline } from './deadline';
export { details } from './details';
export { errors } from './errors';
export { onboarding } from './onboarding';
