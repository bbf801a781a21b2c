import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  amountColumn,
  type ColumnReader,
  countColumn,
  dayColumn,
  percentColumn,
  readColumn,
} from '../src';

const read = (column: () => ColumnReader, ...cells: string[]) =>
  readColumn(column(), cells).map(reading => (reading.ok ? reading.value : reading.kind));

describe('a column of amounts', () => {
  it.each([
    ['8,50', '8.5'],
    ['0.0009', '0.0009'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
    ['1,234.50', '1234.5'],
    ['1.234,50 €', '1234.5'],
    ['1\u202f234,5', '1234.5'],
    ["CHF 1'234.–", '1234'],
    ['12,34,567.00', '1234567'],
    ['1.234.567', '1234567'],
    ['1234,567', '1234.567'],
    ['US$ 5', '5'],
    ['5,- EUR', '5'],
    ['9E-04', '0.0009'],
    ['8.500000000000002', '8.5'],
    ['($3.00)', '-3'],
    ['−3', '-3'],
    ['-0.00', '0'],
    [' ', 'empty'],
    ['€', 'unreadable'],
    ['-', 'unreadable'],
    ['5 kg', 'unreadable'],
    ['12 50', 'unreadable'],
    ['12€50', 'unreadable'],
    ['12 EUR 500', 'unreadable'],
    ['1.2.3', 'unreadable'],
    ['5%', 'unreadable'],
    ['1e999', 'unreadable'],
  ])('reads %j as %s', (cell, value) => {
    expect(read(amountColumn, cell)).toEqual([value]);
  });

  it('names both readings of a value that nothing settles', () => {
    expect(readColumn(amountColumn(), ['1,234', '7'])[0]).toEqual({
      ok: false,
      kind: 'ambiguous',
      readings: ['1234', '1.234'],
    });
  });

  it('lets any other cell settle it, unless the cells disagree', () => {
    expect(read(amountColumn, '1,234', '8,50')).toEqual(['1.234', '8.5']);
    expect(read(amountColumn, '1,234', '8.50')).toEqual(['1234', '8.5']);
    expect(read(amountColumn, '1,234', '8,50', '8.50')).toEqual(['ambiguous', '8.5', '8.5']);
  });

  it('reads back what a locale formats', () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE');
    fc.assert(
      fc.property(locale, fc.integer({ min: 0, max: 9_999_999_999 }), (tag, cents) => {
        const cell = (cents / 100).toLocaleString(tag, { style: 'currency', currency: 'EUR' });
        expect(read(amountColumn, cell)).toEqual([String(cents / 100)]);
      }),
      { seed: 1 },
    );
  });
});

it('reads percentages with or without their sign', () => {
  expect(read(percentColumn, '7,5 %', '19', '€19')).toEqual(['7.5', '19', 'unreadable']);
});

it('reads counts, which are never fractions', () => {
  expect(read(countColumn, '1.234', '2.000', '2,5')).toEqual(['1234', '2000', 'unreadable']);
  expect(read(countColumn, '2.000', '12.0')).toEqual(['2', '12']);
  expect(read(countColumn, '2.000', '12')).toEqual(['ambiguous', '12']);
  expect(read(countColumn, '1.234', '2.000')).toEqual(['1234', '2000']);
  expect(read(countColumn, '1.500', '0.000', '2.000')).toEqual(['unreadable', '0', '2']);
});

describe('a column of dates', () => {
  it.each([
    '2027-03-04',
    '2027/3/4',
    '20270304',
    '04.03.2027',
    '4.3.27',
    '4-Mar-27',
    '04MAR2027',
    'March 4th, 2027',
    'Donnerstag, 4. März 2027',
    '2027-03-04T00:00:00.000Z',
    'Thu, 4 Mar 2027 12:00 AM',
    '46450',
  ])('reads %j', cell => {
    expect(read(dayColumn, cell)).toEqual(['2027-03-04']);
  });

  it.each(['2027-02-30', '13/13/2027', '27-03-04', 'March 2027', 'soon', '4 Ma 2027'])(
    'refuses %j',
    cell => expect(read(dayColumn, cell)).toEqual(['unreadable']),
  );

  it('settles day and month over the whole column', () => {
    expect(read(dayColumn, '03/04/2027', '05/05/2027')).toEqual(['ambiguous', '2027-05-05']);
    expect(read(dayColumn, '03/04/2027', '24/12/2027')[0]).toBe('2027-04-03');
    expect(read(dayColumn, '03/04/2027', '12/24/2027')[0]).toBe('2027-03-04');
  });
});

it('gives an answer for any text', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'0129.,-/ eE€%()marz:') });
  fc.assert(
    fc.property(fc.constantFrom(amountColumn, dayColumn), cell, (column, text) => {
      expect(read(column, text)[0]).toMatch(/^(empty|unreadable|ambiguous|[-\d.]+)$/);
    }),
    { seed: 2, numRuns: 2000 },
  );
});
