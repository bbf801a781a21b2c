import { expect, it } from 'vitest';
import { parsePastedList } from '../src';

const likeliest = (text: string) => parsePastedList(text).map(line => line.readings[0]);

it.each([
  'AB-100\t10',
  'AB-100,10',
  'AB-100, 10',
  'AB-100;10',
  '  AB-100   10  ',
  '"AB-100","10"',
  '“AB-100” 10',
  '- AB-100 x 10',
  '• AB-100 x10',
  '> 3. AB-100: 10 pcs',
  'AB-100 - 10 Stk.',
  '10 x AB-100',
  'AB-100;10,00',
  'AB-100\t10\t8.50',
  'AB-100\tHex bolt, zinc\t10',
  '\tAB-100\t\t10\t',
  'AB-100 10,',
  'AB-100 (10)',
  'AB-100=10',
  'AB-100:10',
  'AB-100 10 pcs, please',
  '10 pcs of AB-100',
  '10 AB-100',
  '10\tAB-100\tHex bolt',
  '| AB-100 | 10 |',
  'SKU: AB-100, Qty: 10',
  'SKU: AB-100 Qty: 10',
  'Art.-Nr. AB-100 10 Stück',
  'Item\tSKU\tQty\n1\tAB-100\t10',
  'Product\tItem no.\tQuantity (pcs)\nHex bolt\tAB-100\t10',
  'Pos;Bestellnummer;Bestellmenge\n1;AB-100;10',
  'Pos\tSKU\tQty\tNote\n1\tAB-100\t10',
])('reads %j as 10 of AB-100', line => {
  expect(likeliest(line)).toEqual([{ sku: 'AB-100', qty: 10 }]);
});

it.each([
  'AB-100\t1,000',
  'AB-100;1.000',
  'AB-100 1,000',
  "AB-100 1'000",
  'AB-100\t1 000',
  'AB-100,"1,000"',
])('reads the thousand in %j', line => {
  expect(likeliest(line)).toEqual([{ sku: 'AB-100', qty: 1000 }]);
});

it.each([
  'AB-100;2.5',
  'AB-100 -3',
  'AB-100\tsome',
  'AB-100,1,000',
  'AB-100\tBolt\t10\t8',
  'AB-100 2,5',
  'AB-100\t8.00\t10',
  'AB-100 10 boxes',
  '1\tAB-100\t10',
])('does not guess the quantity of %j', line => {
  expect(likeliest(line)).toEqual([{ sku: 'AB-100', qty: null }]);
});

it('leaves the quantity out where the line has none, and keeps leading zeros', () => {
  expect(likeliest('0042\nAB-100,\nAB-100\t')).toEqual([
    { sku: '0042' },
    { sku: 'AB-100' },
    { sku: 'AB-100' },
  ]);
});

it('keeps both readings where a SKU may end in a number', () => {
  expect(parsePastedList('DIN 933 8')).toEqual([
    { text: 'DIN 933 8', readings: [{ sku: 'DIN 933', qty: 8 }, { sku: 'DIN 933 8' }] },
  ]);
});

it('keeps both readings where a row may start with its number, and never swaps two numbers', () => {
  expect(parsePastedList('1;AB-100;10')[0].readings).toContainEqual({ sku: '1', qty: 10 });
  expect(parsePastedList('12 4711')[0].readings.map(({ sku }) => sku)).toEqual(['12', '12 4711']);
});

it('skips blank lines, rules and a header, and takes the columns that the header names', () => {
  const pasted =
    'Pos\tArt.-Nr.\tPrice\tQty\r\n-----\r\n\r\n1\tAB-100\t8.50\t12\r\n2\tCD 7\t3\t\r\n';
  expect(likeliest(pasted)).toEqual([{ sku: 'AB-100', qty: 12 }, { sku: 'CD 7' }]);
});

it('reads a line with fewer cells than the header as if there were none', () => {
  expect(likeliest('Pos;SKU;Qty\nAB-100;10')).toEqual([{ sku: 'AB-100', qty: 10 }]);
});

it('reads no quantity from a line too long to be a row, and stops at the given count', () => {
  expect(likeliest(`AB-100\t${'x'.repeat(1990)}\t1000`)).toMatchObject([{ qty: null }]);
  expect(parsePastedList('AB-100 1\n'.repeat(9), 3)).toHaveLength(3);
});
