import Big from 'big.js';

/** A decimal string with at least two decimals, such as "8.50" or "0.0044". */
export type Money = string;
/** A fraction as a decimal string: "0.25" is 25%. */
export type Rate = string;

/** The one spelling of an exact amount: two decimals, or more where they are not zero. */
export function toMoney(amount: Big | string): Money {
  const value = new Big(amount);
  const decimals = value.c.length - value.e - 1;
  return value.toFixed(Math.max(2, decimals));
}

export function roundToCents(amount: Big): Money {
  return amount.round(2, Big.roundHalfUp).toFixed(2);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return toMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtractMoney(amount: Money, less: Money): Money {
  return toMoney(new Big(amount).minus(less));
}

/** Negative, zero or positive, for sorting by value. */
export function compareMoney(a: Money, b: Money): number {
  // Rounding to a double never swaps two amounts, so only a tie needs the slow, exact check.
  return Math.sign(Number(a) - Number(b)) || new Big(a).cmp(b);
}

export function percentToRate(percent: string): Rate {
  return toMoney(new Big(percent).div(100));
}

export function rateToPercent(rate: Rate): string {
  return new Big(rate).times(100).toFixed();
}
