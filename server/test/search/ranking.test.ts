import { expect, it } from 'vitest';
import { shopOf } from './shop';

// In each row the better product has the longer name, so that length alone would get it wrong.
it.each([
  ['a whole word above a part', 'pin', 'Hardened steel dowel pin', 'Pine board'],
  ['the start of a word above its inside', 'pin', 'Planed pine board', 'Coping saw'],
  ['a plural above a related word', 'lights', 'Solar garden path light', 'Lighting'],
  ['the thing above its accessory', 'ladder', 'Pro aluminium step ladder', 'Hook for ladder'],
  ['the noun above a describing word', 'ladder', 'Aluminium step ladder', 'Ladder hook'],
  [
    'neighbours above scattered words',
    'angle bracket',
    'Zinc angle bracket set',
    'Bracket, any angle',
  ],
  [
    'the typed size above its numbers',
    '12 ft ladder',
    'Pro 12 ft. step ladder',
    '8 ft. 12 step ladder',
  ],
  [
    'the typed sides above their numbers',
    '2x4x8',
    '2 in. x 4 in. x 8 ft. pine stud',
    '4 x 8 x 2 block',
  ],
  ['a fraction above a mixed number', '1/2 elbow', '1/2 in. white PVC elbow', '1-1/2 in. elbow'],
  ['a number above a longer one', 'breaker 20', 'Single pole breaker 20 A', 'Breaker 200 A'],
])('puts %s', (_, typed, better, worse) => {
  expect(shopOf(worse, better).find(typed).items).toEqual([better, worse]);
});

it('puts shorter names first, among very long ones too', () => {
  const names = [140, 70, 40, 22, 3].map(words => `${'a '.repeat(words)}cable`);
  expect(shopOf(...names).find('cable').items).toEqual(names.toReversed());
});

it('puts the name above the category, and the noun that the category confirms above both', () => {
  const { find } = shopOf(
    { name: 'Chuck', categoryId: 'Drills' },
    { name: 'Toy drill', categoryId: 'Toys' },
    { name: 'Cordless combi drill', categoryId: 'Drills' },
  );
  expect(find('drill').items).toEqual(['Cordless combi drill', 'Toy drill', 'Chuck']);
});

it("does not take a word of the brand for the name's noun", () => {
  const names = ['Acme Pipe 1 in. plain end pipe', 'Acme Pipe 1 in. tee'];
  const { find } = shopOf(...names.map(name => ({ name, brand: 'Acme Pipe' })));
  expect(find('pipe').items).toEqual(names);
});

it('puts SKU prefixes first only if the query has a digit', () => {
  const { find } = shopOf({ sku: 'CAP12-X', name: 'Long blanking plug' }, 'Cap12', 'Cap');
  expect(find('cap12').items[0]).toBe('Long blanking plug');
  expect(find('cap').items[0]).toBe('Cap');
});

it('does not take a fraction for the start of a SKU', () => {
  const { find } = shopOf({ sku: '3400', name: 'Pump for 3/4 hose' }, { sku: '34' }, 'Elbow 3/4');
  expect(find('3/4').items).toEqual(['Elbow 3/4', 'Pump for 3/4 hose']);
});

it('breaks near ties by bought before, contract and in stock, but not a clear lead', () => {
  const { find, overlay } = shopOf(
    { name: 'A glove', stockState: 'out' },
    'B glove',
    { name: 'C glove', stockState: 'out' },
    { name: 'D glove', stockState: 'out' },
    'Foxglove',
  );
  overlay.setContractPrices(new Map([2, 4].map(slot => [slot, '1.00'])));
  for (const slot of [3, 4]) overlay.setBought(slot, true);
  expect(find('glove').items).toEqual(['D glove', 'C glove', 'B glove', 'A glove', 'Foxglove']);
});

it('sorts names as people read them', () => {
  const names = ['Ähre', 'bolt M8', 'Bolt M10', 'Bolt M100', 'Zinc'];
  expect(shopOf(...names.toReversed()).find('', { sort: 'name' }).items).toEqual(names);
});

it('pages without a gap or a repeat, beyond the matches judged for closeness', () => {
  const names = Array.from(
    { length: 700 },
    (_, at) => `${at % 3 ? 'Bolt steel' : 'Steel bolt'} ${at}`,
  );
  const { find } = shopOf(...names);
  const paged = (pageSize: number) =>
    Array.from({ length: 700 / pageSize }, (_, at) =>
      find('steel bolt', { pageSize, page: at + 1 }),
    );
  const bySevens = paged(7).flatMap(page => page.items);
  expect(bySevens).toEqual(paged(100).flatMap(page => page.items));
  expect(bySevens.toSorted()).toEqual(names.toSorted());
});

it('sends the 100 largest brands and the chosen ones, or those that the finder names', () => {
  const { find } = shopOf(
    ...Array.from({ length: 240 }, (_, at) => ({ name: 'Bolt', brand: `Make ${at % 120}` })),
    { name: 'Bolt', brand: 'Zürn' },
  );
  const { brands } = find('bolt', { brand: ['Zürn', 'Gone'] }).facets;
  expect(brands).toHaveLength(102);
  expect(brands.slice(99)).toMatchObject([{ count: 2 }, { name: 'Zürn', count: 1 }, { count: 0 }]);
  expect(find('bolt', { findBrand: 'urn' })).toMatchObject({
    total: 241,
    facets: { brands: [{ name: 'Zürn', count: 1 }] },
  });
});

it('sends 100 categories a level, and always the open path', () => {
  const { find } = shopOf(
    ...Array.from({ length: 240 }, (_, at) => ({
      name: 'Bolt',
      categoryId: `Top ${at % 120} > Sub`,
    })),
    { name: 'Bolt', categoryId: 'Small > Smaller' },
  );
  expect(find('').facets.categories).toHaveLength(100);
  expect(find('', { categoryId: 'Small' }).facets.categories.slice(100)).toMatchObject([
    { id: 'Small', count: 1 },
    { id: 'Small > Smaller', count: 1 },
  ]);
});

it('finds and orders by a size in a large catalogue as in a small one', () => {
  const kinds = ['Pipe 3/4 in.', 'Pipe 3/4 inch', 'Tin pipe 3/4', 'Pipe 3/4', 'Pipe 1 in.'];
  const kindsFound = (copies: number) => {
    const { find } = shopOf(...kinds.flatMap(name => Array<string>(copies).fill(name)));
    return [...new Set(find('3/4 in', { pageSize: 1000 }).items)];
  };
  expect(kindsFound(1)).toEqual(['Pipe 3/4 in.', 'Pipe 3/4 inch', 'Tin pipe 3/4']);
  expect(kindsFound(100)).toEqual(kindsFound(1));
});
