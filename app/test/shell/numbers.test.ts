import fc from 'fast-check';
import { formatFor } from '../../src/utils/format';
import { readDecimal, readInteger, writeNumber } from '../../src/utils/numbers';

test.each([
  ['de', '8,50', '8.50'],
  ['de', '1.234,50', '1234.50'],
  ['de', '1 234,5', '1234.5'],
  ['de', '1.234.567', '1234567'],
  ['de', '1,234', '1.234'],
  ['de', '8.50', '8.50'],
  ['de', '0.125', '0.125'],
  ['de', ',5', '0.5'],
  ['de', '1.234', null],
  ['de', '1,234.50', null],
  ['de', '12.34,5', null],
  ['en', ' 1,234.50 ', '1234.50'],
  ['en', '8,50', '8.50'],
  ['en', '8.', '8'],
  ['en', '1,234', null],
  ['en', '1.234,50', null],
  ['en', '1.2.3', null],
  ['en', '8 50', null],
  ['en', '1e3', null],
  ['en', '-1', null],
  ['en', '.', null],
] as const)('in %s, the decimal "%s" is %s', (language, typed, exact) => {
  expect(readDecimal(typed, language)).toBe(exact);
});

test.each([
  ['de', '1.200', 1200],
  ['de', '1,200', null],
  ['en', '1,200', 1200],
  ['en', '1.200', null],
  ['en', '0', 0],
  ['en', '1,20', null],
  ['en', '', null],
] as const)('in %s, the integer "%s" is %s', (language, typed, count) => {
  expect(readInteger(typed, language)).toBe(count);
});

test('every amount reads back as it was written', () => {
  const amounts = fc.stringMatching(/^(0|[1-9]\d{0,15})\.\d{2,4}$/);
  fc.assert(
    fc.property(amounts, fc.constantFrom('en' as const, 'de' as const), (amount, language) => {
      expect(readDecimal(writeNumber(amount, language), language)).toBe(amount);
    }),
    { seed: 7 },
  );
});

test('money keeps every digit', () => {
  const [en, de] = [formatFor('en', 'EUR', 'UTC'), formatFor('de', 'EUR', 'UTC')];
  expect(en.money('9999899999990000.01')).toBe('€9,999,899,999,990,000.01');
  expect(en.money('-0.0044')).toBe('-€0.0044');
  expect(de.money('1234.50')).toBe('1.234,50\u00a0€');
  expect(formatFor('en', 'USD', 'UTC').money('1.10')).toBe('$1.10');
  expect(de.percent('0.081')).toBe('8,1\u00a0%');
});

test("instants are in the supplier's time zone, and days in none", () => {
  const format = formatFor('en', 'USD', 'America/Los_Angeles');
  expect(format.instant('2027-01-17T03:30:00Z')).toBe('16 Jan 2027, 19:30');
  expect(format.day('2027-01-17')).toBe('17 Jan 2027');
});
