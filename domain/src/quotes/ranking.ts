import { compareMoney } from '../money';
import type { Compared } from './offer';

type Ranking = (a: Compared, b: Compared) => number;

/** Each ranking ends on the quote's position, so the order of the input never decides. */
export const cheapestFirst: Ranking = (a, b) =>
  compareMoney(a.total, b.total) || a.leadDays - b.leadDays || a.position - b.position;

export const fastestFirst: Ranking = (a, b) => a.leadDays - b.leadDays || cheapestFirst(a, b);

/** A total over fewer lines is no bargain, so coverage counts before it. */
export const fullestFirst: Ranking = (a, b) =>
  b.linesCovered - a.linesCovered || cheapestFirst(a, b);

export const longestValidFirst: Ranking = (a, b) => b.daysLeft - a.daysLeft || cheapestFirst(a, b);
