export { account } from './account';
export { auth } from './auth';
export { filters, pastedList, product, search } from './catalogue';
export { catalogueAdmin } from './catalogueAdmin';
export { common } from './common';
export { errors } from './errors';
export { kit } from './kit';
export { problems } from './problems';
export { shell } from './shell';
