import { describe, expect, it } from 'vitest';
import { shopOf } from './shop';

const { find } = shopOf(
  { sku: 'AB-1000', name: 'Nut' },
  { sku: 'AB-100', name: 'Washer with a much longer name' },
  { sku: '21-04', name: 'Spacer of the old series' },
  { sku: '2104', name: 'Shim' },
  { sku: 'Z-1', name: 'Rail 21-04' },
  { sku: 'HX-VLV220-B', name: 'Regulator' },
  { sku: '0042', name: 'Padded' },
  { sku: '42', name: 'Unpadded' },
  { sku: 'DW745X', name: 'Table saw' },
  '1-Handle tap',
  'Panel 48 in. x 96 in.',
  'Bearing 6202 2RS',
  { sku: '+/-', name: 'Polarity label' },
  { name: 'Drill', brand: 'Bosch', categoryId: 'Tools > Power tools' },
  ...['Seal 0452', 'Crème fraîche', 'Weißbier', 'Løiten', 'Digital micrometer', 'Nitrile glove'],
  ...['Battery', 'Screwdriver', 'Tool box', 'Hex bolt M8 × 400', 'Hex bolt M8 × 40'],
  ...['Valve 1/2 in.', 'Lamp 60-Watt', 'Oil 0,75 l', 'Cotton 100% white', 'Constructor set'],
  ...['六角ボルト', 'Болт', 'Cordless drill 18V', 'Blade for KS 216 M', 'Chip LM1117-3.3'],
  ...['Shelf', 'Schraube', 'Grey primer', "Men's boots", 'Black & Decker sander', '2-Way splitter'],
  ...['Pipe 1½"', 'Wire 12/2', 'Ladder 8 ft.', 'Resistor 10kΩ', 'Heater 12,000 BTU', 'T-shirt'],
);

describe('a SKU', () => {
  it.each([
    ['AB-100', 'Washer with a much longer name'],
    ['AB100', 'Washer with a much longer name'],
    ['ab 100', 'Washer with a much longer name'],
    ['21-04', 'Spacer of the old series'],
    ['2104', 'Shim'],
    ['0042', 'Padded'],
    ['42', 'Unpadded'],
    ['+/-', 'Polarity label'],
  ])('%s comes first', (typed, name) => {
    expect(find(typed).items[0]).toBe(name);
  });

  it.each(['ab-1', 'b-10', 'ab'])('is found by %s', typed => {
    expect(find(typed).items).toContain('Washer with a much longer name');
  });

  it('is exact only in its own spelling, whatever the case', () => {
    expect(find('ab-100').exactSku).toBe(1);
    expect(find('ab100').exactSku).toBeUndefined();
  });

  it.each(['DW746X', 'DW754X', 'dw 746 x', 'DW7455X'])(
    'one slip off in %s is only similar',
    typed => {
      expect(find(typed)).toMatchObject({ total: 0, correctedQuery: null, similar: ['Table saw'] });
    },
  );
});

it.each([
  ['vlv2', 'Regulator'],
  ['452', 'Seal 0452'],
  ['CREME', 'Crème fraîche'],
  ['ｃｒｅｍｅ', 'Crème fraîche'],
  ['weissbier', 'Weißbier'],
  ['loiten', 'Løiten'],
  ['rometer', 'Digital micrometer'],
  ['gloves nitrile', 'Nitrile glove'],
  ['batteries', 'Battery'],
  ['shelves', 'Shelf'],
  ['schrauben', 'Schraube'],
  ['gray', 'Grey primer'],
  ['62022rs', 'Bearing 6202 2RS'],
  ['4x8s', 'Panel 48 in. x 96 in.'],
  ['12k btu', 'Heater 12,000 BTU'],
  ['mens boot', "Men's boots"],
  ['black and decker', 'Black & Decker sander'],
  ['screw driver', 'Screwdriver'],
  ['toolbox', 'Tool box'],
  ['toolboxes', 'Tool box'],
  ['tshirt', 'T-shirt'],
  ['ks216m', 'Blade for KS 216 M'],
  ['lm111733', 'Chip LM1117-3.3'],
  ['1/2" valve', 'Valve 1/2 in.'],
  ['0.5 inch valve', 'Valve 1/2 in.'],
  ['half inch valve', 'Valve 1/2 in.'],
  ['three-quarter liter oil', 'Oil 0,75 l'],
  ['eight foot ladder', 'Ladder 8 ft.'],
  ['60w lamp', 'Lamp 60-Watt'],
  ['oil 0.75l', 'Oil 0,75 l'],
  ['oil 750ml', 'Oil 0,75 l'],
  ['1 1/2 inch pipe', 'Pipe 1½"'],
  ['1.5in pipe', 'Pipe 1½"'],
  ['12-2 wire', 'Wire 12/2'],
  ["8' ladder", 'Ladder 8 ft.'],
  ['8 foot ladders', 'Ladder 8 ft.'],
  ['two way', '2-Way splitter'],
  ['10 kohm', 'Resistor 10kΩ'],
  ['single handle', '1-Handle tap'],
  ['4x8 panel', 'Panel 48 in. x 96 in.'],
  ['12000btu', 'Heater 12,000 BTU'],
  ['1 and 1/2 pipe', 'Pipe 1½"'],
  ['8mm bolt 40mm', 'Hex bolt M8 × 40'],
  ['bosch drill', 'Drill'],
  ['power tools', 'Drill'],
  ['drill tools', 'Drill'],
  ['100%', 'Cotton 100% white'],
  ['constructor', 'Constructor set'],
  ['ボルト', '六角ボルト'],
  ['ﾎﾞﾙﾄ', '六角ボルト'],
  ['болт', 'Болт'],
  ['nitrile g', 'Nitrile glove'],
])('%s matches only %s, with no correction', (typed, name) => {
  expect(find(typed)).toMatchObject({ items: [name], correctedQuery: null });
});

it.each(['m8x40', 'M8 x 40', 'm8*40', 'M8×40'])(
  '%s puts the exact size above the longer',
  typed => {
    expect(find(typed).items).toEqual(['Hex bolt M8 × 40', 'Hex bolt M8 × 400']);
  },
);

it.each(['__proto__', '(((', 'c%n', '.*', 'zzzz qqqq', 'zzzz for'])('%s finds nothing', typed => {
  expect(find(typed)).toMatchObject({ total: 0, similar: [], correctedQuery: null });
});

it('matches a one-character word only at the start of a word', () => {
  expect(find('nitrile v').total).toBe(0);
});

it('finds the German compounds that end in a typed plural, and no English neighbour', () => {
  const shop = shopOf('Flügelmutter M8', 'Muttertagskarte', 'Planter');
  expect(shop.find('muttern')).toMatchObject({ items: ['Flügelmutter M8'], correctedQuery: null });
  expect(shop.find('lantern').total).toBe(0);
});

it('browses below two characters', () => {
  expect(find('q').total).toBe(find('').total);
  expect(find('').total).toBeGreaterThan(30);
});

it('counts only the first 16 words', () => {
  expect(find(`${'nitrile '.repeat(16)}zzzz`).items).toEqual(['Nitrile glove']);
});

describe('a word that matches nothing', () => {
  it.each([
    ['micrometr', 'micrometer', 'Digital micrometer'],
    ['mircometer', 'micrometer', 'Digital micrometer'],
    ['Digital micormetr', 'Digital micrometer', 'Digital micrometer'],
    ['boschdrill', 'bosch drill', 'Drill'],
    ['hex blot M8x400', 'hex bolt M8x400', 'Hex bolt M8 × 400'],
  ])('%s becomes %s', (typed, correctedQuery, name) => {
    expect(find(typed)).toMatchObject({ items: [name], correctedQuery });
  });

  it('becomes the word that fits the rest of the query, or else the commonest', () => {
    const shop = shopOf('Garden hose', 'House number', 'House sign', 'House bell');
    expect(shop.find('garden hoase').correctedQuery).toBe('garden hose');
    expect(shop.find('hoase').correctedQuery).toBe('house');
  });

  it('stays if only another first letter would mend it, and the rest does not agree', () => {
    const shop = shopOf('Feed trough', 'String trimmer');
    expect(shop.find('weed trimmer')).toMatchObject({
      correctedQuery: null,
      similar: ['String trimmer'],
    });
    expect(shop.find('weed trough').correctedQuery).toBe('feed trough');
  });

  it('keeps its first letter beside another unknown word', () => {
    expect(shopOf('Slip band').find('jubilee clip').correctedQuery).toBeNull();
  });

  it('is read with umlauts for its ae, oe and ue', () => {
    const shop = shopOf('Spreizdübel', 'Müllsack', 'Separator');
    expect(shop.find('duebel').items).toEqual(['Spreizdübel']);
    expect(shop.find('muellsaecke').items).toEqual(['Müllsack']);
    expect(shop.find('aerator').total).toBe(0);
  });

  it.each(['number 8 screw', 'half screw'])('stays in %s, where it goes with a size', typed => {
    expect(shopOf('Lumber screw #8', 'Hall screw').find(typed).correctedQuery).toBeNull();
  });

  it('stays if it is a number, or two slips from a short word', () => {
    expect(find('seal 0453').correctedQuery).toBeNull();
    expect(find('vulvo').correctedQuery).toBeNull();
  });
});

describe('similar products', () => {
  it('match at least half of the words, and are not counted', () => {
    expect(find('cordless drill for concrete')).toMatchObject({
      total: 0,
      similar: ['Cordless drill 18V'],
      facets: { brands: [], categories: [] },
    });
  });

  const bolts = Array.from({ length: 12 }, (_, at) => ({
    name: `Steel bolt ${at}`,
    brand: 'Common',
  }));
  const shop = shopOf(...bolts, 'Titanium nut', 'Titanium bolt', { sku: 'STEEL-TI', name: 'Kit' });

  it('fill the first page up to ten, the rarer word first', () => {
    const { items, similar } = shop.find('titanium bolt');
    expect(items).toEqual(['Titanium bolt']);
    expect(similar).toHaveLength(9);
    expect(similar[0]).toBe('Titanium nut');
    expect(shop.find('titanium bolt', { page: 2 }).similar).toEqual([]);
  });

  it.each([
    ['bathroom vanity', 'Modern white bath vanity', 'Oak vanity'],
    ['ryobi18v drill', 'Ryobi cordless drill, 18-Volt', 'Hand drill'],
    ['cannon camera', 'Canon compact digital camera', 'Toy camera'],
    ['outlet wht', 'Duplex outlet in white', 'Ivory outlet'],
    ['double pole breaker', 'Slim two-pole breaker', 'One-pole breaker'],
    ['40g heater', 'Tall heater 40 gal.', 'Heater 30 gal.'],
    ['3/4 plywood', 'Sanded plywood 23/32 in.', 'Plywood 1/4 in.'],
    ['tape 2 inch', 'Blue tape 1.88 in.', 'Tape 0.94 in.'],
    ['hose 20 m', 'Garden hose 21 m', 'Hose 23 m'],
  ])('are ordered by a looser reading of %s', (typed, better, worse) => {
    const { similar } = shopOf(worse, better, 'Confetti cannon').find(typed);
    expect(similar[0]).toBe(better);
    expect(similar).toContain(worse);
  });

  it.each([
    ['hex blot m8', 'Hex bolt M8 × 40 zinc plated'],
    ['cable tires', 'Cable ties 300 mm black'],
  ])('start with what was meant where the slip in %s is part of the catalogue', (typed, meant) => {
    const others = ['Blotting paper', 'Hex nut M8', 'Fat Tire ale', ...Array(30).fill('USB cable')];
    const { correctedQuery, similar } = shopOf(...others, meant).find(typed);
    expect([correctedQuery, similar[0]]).toEqual([null, meant]);
  });

  it('include the part number whose digits were read as letters', () => {
    expect(find('AB-1OOO')).toMatchObject({ total: 0, correctedQuery: null, similar: ['Nut'] });
  });

  it.each([
    ['threadlocker blue', 'Threadlocker 10 ml'],
    ['gloves medium', 'Gloves M'],
    ['b16 breaker', 'Breaker 16 A curve B'],
    ['BB-62O2', 'Bearing 6202 2RS'],
  ])('for %s lead with %s', (typed, name) => {
    const stocked = shopOf(
      ...['Threadlocker 10 ml', 'Threadlocker 50 ml', 'Tape blue', 'Gloves L', 'Gloves M'],
      ...['Breaker 6 A curve B', 'Breaker 16 A curve B', 'Breaker 16 A curve A'],
      { sku: 'BB-6202-RS', name: 'Bearing 6202 2RS' },
    );
    expect(stocked.find(typed).similar[0]).toBe(name);
  });

  it('keep some places for the noun that was asked for', () => {
    const stock = [...Array(12).fill('Chalk line'), ...Array(200).fill('Wall paint')];
    const { similar } = shopOf(...stock).find('chalk paint');
    expect(similar).toEqual([...Array(6).fill('Chalk line'), ...Array(4).fill('Wall paint')]);
  });

  it('need more than one word in three, unless that one is much the rarest', () => {
    expect(shop.find('steel zzzz qqqq').similar).toEqual([]);
    expect(shop.find('steel zzzz kit').similar).toEqual(['Kit']);
    expect(shop.find('common zzzz nut').similar).toEqual(['Titanium nut']);
  });

  it('obey the filters', () => {
    const { similar, filtersHideMatches } = shop.find('titanium bolt', { brand: ['Common'] });
    expect(similar).toEqual(bolts.slice(0, 10).map(bolt => bolt.name));
    expect(filtersHideMatches).toBe(true);
  });

  it('are left out beside ten matches or an exact SKU', () => {
    expect(shop.find('steel bolt').similar).toEqual([]);
    expect(shop.find('steel-ti')).toMatchObject({ items: ['Kit'], similar: [] });
  });
});
