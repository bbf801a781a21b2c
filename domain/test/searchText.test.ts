import { describe, expect, it } from 'vitest';
import { bareText, foldText, highlightRanges } from '../src';

describe('folding', () => {
  it.each([
    ['Crème Fraîche', 'creme fraiche'],
    ['WEIẞBIER Løiten Łódź', 'weissbier loiten lodz'],
    ['ＡＢ－１００', 'ab-100'],
    ['Acme™ 1½″ × 10µF', "acme 1-1/2'' x 10uf"],
    ['БОЛТ', 'болт'],
  ])('reads %s as %s', (text, folded) => {
    expect(foldText(text)).toBe(folded);
  });

  it('drops separators, but not the marks that tell letters apart in other scripts', () => {
    expect(bareText('HX-VLV 220/B')).toBe('hxvlv220b');
    expect(bareText('ボルト')).not.toBe(bareText('ホルト'));
  });
});

it.each([
  ['Hex bolt M8 × 40', 'bolt hex', '[Hex] [bolt] M8 × 40'],
  ['Hex bolt M8 × 40', 'm8x40', 'Hex bolt [M8 × 40]'],
  ['AB-100', 'ab10', '[AB-10]0'],
  ['Weißbier mit Crème', 'weiss creme', '[Weiß]bier mit [Crème]'],
  ['Cre\u0300me 🔩 bolt', 'cre bolt', '[Cre\u0300]me 🔩 [bolt]'],
  ['Battery box', 'batteries boxes', '[Battery] [box]'],
  ['Screwdriver', 'screw driver', '[Screwdriver]'],
  ['Tool box', 'toolbox', '[Tool box]'],
  ['Lamp 60-Watt', '60w', 'Lamp [60-W]att'],
  ['2 in. x 4 in. stud', '2x4', '[2] in. x [4] in. stud'],
  ['Small steel base', 's', '[S]mall [s]teel base'],
  ['Pin for coping saw', 'pin', '[Pin] for coping saw'],
  ['Extra bolt', 'ab', 'Extra bolt'],
  ['Anything (at all)', '((( .*', 'Anything (at all)'],
])('highlights %s for %s', (text, query, expected) => {
  const marked = highlightRanges(text, query).reduceRight(
    (rest, { start, end }) =>
      `${rest.slice(0, start)}[${rest.slice(start, end)}]${rest.slice(end)}`,
    text,
  );
  expect(marked).toBe(expected);
});
