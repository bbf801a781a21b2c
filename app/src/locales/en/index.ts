export { problemMessages as problems } from '@b2b/domain';
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { kit } from './kit';
export { shell } from './shell';
