import type { Queryable } from '../types';
import { firstRelease } from './001-first-release';

/** In order. A schema's version is the name of its last migration. */
export const migrations: Record<string, (db: Queryable) => Promise<void>> = {
  '001-first-release': firstRelease,
};
