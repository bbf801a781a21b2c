export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { kit } from './kit';
export { problems } from './problems';
export { shell } from './shell';
