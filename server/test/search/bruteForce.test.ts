import { stockStates } from '@b2b/domain';
import distance from 'damerau-levenshtein';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { type Field, fieldOf } from '../../src/search/query/Field';
import { gradeByPostings, gradeByTokens } from '../../src/search/query/grade';
import { gradeTerm } from '../../src/search/query/gradeTerm';
import { resolveTerm } from '../../src/search/query/resolve';
import { search, type SearchRequest } from '../../src/search/query/search';
import { Dictionary } from '../../src/search/store/Dictionary';
import { sortNameOf } from '../../src/search/store/NameOrder';
import { Overlay } from '../../src/search/store/Overlay';
import { type IndexedProduct, ProductIndex } from '../../src/search/store/ProductIndex';
import { Traits } from '../../src/search/store/Traits';
import { parseQuery } from '../../src/search/text/queryTerms';
import { isSlipsApart } from '../../src/search/text/slips';
import { plainRequest, shopOf } from './shop';

const WORDS =
  'bolt Bolts nut locknut lock Crème tool box toolbox Болт 六角ボルト 40 400 7140 KX-75'.split(' ');
const TYPED =
  `bolt bolts nuts OLT lock locknut creme rèm tool oolbo toolbox box ол ボルト 40 71 14 b n 4 7
  kx75 x-7 kx nordic ord power hand tools garden qr qr-1 r12 zzzz`.split(/\s+/);
const BRANDS = ['', 'Nordic', 'Lockwood', 'Acme'];
const CATEGORIES = [
  { id: 'tools', name: 'Tools', parentId: null },
  { id: 'power', name: 'Power', parentId: 'tools' },
  { id: 'hand', name: 'Hand', parentId: 'tools' },
  { id: 'fine', name: 'Fine', parentId: 'hand' },
  { id: 'garden', name: 'Garden', parentId: null },
];
const SIZE = 40;

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
const bare = (text: string) => plain(text).replace(/[- ]/g, '');
const singular = (word: string) => word.replace(/s$/, '');

function pathOf(id: string | null): typeof CATEGORIES {
  const category = CATEGORIES.find(each => each.id === id);
  return category ? [...pathOf(category.parentId), category] : [];
}

/** The rules, read word by word with no index. */
function matches(product: IndexedProduct, q: string): boolean {
  if (q.length < 2) return true;
  const { name, brand, sku, categoryId } = product;
  const fields = [name, brand, sku, ...pathOf(categoryId).map(category => category.name)];
  const words = fields.flatMap(field => field.split(' ').map(bare));
  const pieces = fields.flatMap(field => plain(field).split(/[- ]/));
  const nameWords = name.split(' ').map(bare);
  const joinedInName = nameWords.slice(1).map((word, at) => nameWords[at] + word);
  const typed = q.split(' ').map(bare);
  const isWhole = (word: string) => [...words, ...pieces].map(singular).includes(singular(word));
  const isInSku = /\d|.{4}/.test(bare(q)) && bare(sku).includes(bare(q));
  return typed.every(
    (word, at) =>
      (word.length === 1
        ? pieces.some(piece => piece.startsWith(word))
        : words.some(each => each.includes(word))) ||
      isWhole(word) ||
      (/^\D+$/.test(word) && joinedInName.includes(word)) ||
      [typed[at - 1] + word, word + typed[at + 1]].some(
        two => !/^\d+$/.test(two) && isWhole(two),
      ) ||
      isInSku,
  );
}

const products = fc
  .record({
    seq: fc.nat(SIZE - 1),
    words: fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 }),
    series: fc.constantFrom('QR', 'ZT'),
    brand: fc.constantFrom(...BRANDS),
    categoryId: fc.constantFrom(null, ...CATEGORIES.map(({ id }) => id)),
    listPrice: fc.nat(20),
    stockState: fc.constantFrom(...stockStates),
    card: fc.constant(''),
    archived: fc.nat(4).map(draw => draw === 0),
  })
  .map(({ words, series, ...rest }) => ({
    ...rest,
    name: words.join(' '),
    sku: `${series}-${rest.seq}`,
  }));

const rarely = fc.nat(4).map(draw => draw === 0);
const requests = fc.record({
  q: fc.array(fc.constantFrom(...TYPED), { maxLength: 3 }).map(words => words.join(' ')),
  brand: fc.oneof(fc.constant([]), fc.subarray(BRANDS.slice(1))),
  categoryId: fc.option(fc.constantFrom(...CATEGORIES.map(({ id }) => id)), {
    nil: undefined,
    freq: 2,
  }),
  inStock: rarely,
  contract: rarely,
  bought: rarely,
  includeArchived: rarely,
  sort: fc.constantFrom('relevance', 'price', '-price', 'name'),
});

const hasContract = ({ seq }: IndexedProduct) => seq % 3 === 0;
const wasBought = ({ seq }: IndexedProduct) => seq % 2 === 0;
const priceOf = (product: IndexedProduct) =>
  hasContract(product) ? product.seq / 2 : product.listPrice;

function checkSearch(
  index: ProductIndex,
  stock: Map<number, IndexedProduct>,
  request: SearchRequest,
) {
  const all = [...stock.values()];
  const overlay = new Overlay();
  overlay.setContractPrices(
    new Map(all.filter(hasContract).map(p => [index.slotOf(p.seq)!, priceOf(p).toFixed(2)])),
  );
  for (const product of all) overlay.setBought(index.slotOf(product.seq)!, wasBought(product));
  const result = search(index, request, overlay);
  const productsAt = (slots: number[]) => slots.map(slot => stock.get(index.seqs[slot])!);

  const page = search(index, { ...request, page: 2, pageSize: 3 }, overlay);
  expect(page.slots).toEqual(result.slots.slice(3, 6));

  const visible = all.filter(product => request.includeArchived || !product.archived);
  if (visible.some(product => matches(product, request.q)))
    expect(result.correctedQuery).toBeNull();
  const flagged = visible.filter(
    product =>
      (!request.inStock || product.stockState !== 'out') &&
      (!request.contract || hasContract(product)) &&
      (!request.bought || wasBought(product)),
  );
  const matching = flagged.filter(product => matches(product, result.correctedQuery ?? request.q));
  const ofBrand = ({ brand }: IndexedProduct) =>
    request.brand.length === 0 || request.brand.includes(brand);
  const within = (id?: string) => (product: IndexedProduct) =>
    !id || pathOf(product.categoryId).some(category => category.id === id);
  const passes = (product: IndexedProduct) =>
    ofBrand(product) && within(request.categoryId)(product);

  const found = productsAt(result.slots);
  expect(found.map(p => p.sku).sort()).toEqual(
    matching
      .filter(passes)
      .map(p => p.sku)
      .sort(),
  );
  expect(result.total).toBe(found.length);
  if (request.sort.endsWith('price')) {
    const sign = request.sort === 'price' ? 1 : -1;
    expect(found.map(priceOf)).toEqual(found.map(priceOf).sort((a, b) => sign * (a - b)));
  }
  if (request.sort === 'name') {
    const keyOf = ({ name, sku }: IndexedProduct) => `${sortNameOf(name)}\0${sku}`;
    expect(found.map(keyOf)).toEqual(found.map(keyOf).sort());
  }
  for (const product of productsAt(result.similar)) {
    expect(flagged.filter(each => passes(each) && !found.includes(each))).toContain(product);
  }

  const brandCounts = BRANDS.slice(1)
    .map(
      name =>
        [
          name,
          matching.filter(within(request.categoryId)).filter(p => p.brand === name).length,
        ] as const,
    )
    .filter(([name, count]) => count > 0 || request.brand.includes(name));
  expect(new Map(result.facets.brands.map(({ name, count }) => [name, count]))).toEqual(
    new Map(brandCounts),
  );
  const open: (string | null)[] = pathOf(request.categoryId ?? null).map(({ id }) => id);
  const categoryCounts = CATEGORIES.filter(({ parentId }) => !parentId || open.includes(parentId))
    .map(({ id }) => [id, matching.filter(ofBrand).filter(within(id)).length] as const)
    .filter(([id, count]) => count > 0 || open.includes(id));
  expect(new Map(result.facets.categories.map(({ id, count }) => [id, count]))).toEqual(
    new Map(categoryCounts),
  );
}

it('matches, totals and counts as a brute-force reading does, through edits and archiving', () => {
  const rounds = fc.array(
    fc.tuple(
      fc.array(products, { maxLength: 30, size: 'max' }),
      fc.array(requests, { minLength: 10 }),
    ),
    { minLength: 2, maxLength: 5 },
  );
  fc.assert(
    fc.property(rounds, steps => {
      const index = new ProductIndex();
      index.replaceCategories(CATEGORIES);
      const stock = new Map<number, IndexedProduct>();
      for (const [edits, searches] of steps) {
        index.upsert([...new Map(edits.map(product => [product.seq, product])).values()]);
        for (const product of edits) stock.set(product.seq, product);
        for (const each of [{}, { sort: 'name' } as const, ...searches])
          checkSearch(index, stock, { ...plainRequest, pageSize: SIZE, ...each });
      }
    }),
    { seed: 3, numRuns: 100 },
  );
});

it('grades alike by postings, by tokens and by kept columns', () => {
  const words = fc.string({ unit: fc.constantFrom(...'abcdefgh'), minLength: 2, maxLength: 9 });
  const names = fc.sample(fc.array(words, { minLength: 3 }), { seed: 3, numRuns: 300 });
  const { index } = shopOf(...names.map(name => name.join(' ')));
  const everyThird = Int32Array.from({ length: 100 }, (_, at) => 3 * at);
  const gradesBy = (grade: (field: Field) => void) => {
    const field = fieldOf(index.size, everyThird, everyThird.length);
    grade(field);
    const grades = [...field.grades];
    field.grades.fill(0);
    return grades;
  };
  const keptKeys = new Set();
  for (const word of fc.sample(words, { seed: 3, numRuns: 400 })) {
    const [term] = parseQuery(word.slice(0, 2)).terms;
    const resolved = resolveTerm(index, term);
    const { groups } = resolved;
    const expected = gradesBy(field => groups.forEach(g => gradeByPostings(index.words, g, field)));
    expect(gradesBy(field => gradeByTokens(index.words, groups, field))).toEqual(expected);
    expect(gradesBy(field => gradeTerm(index.words, resolved, field))).toEqual(expected);
    for (const { key } of groups) if (key && index.words.columns.find(key)) keptKeys.add(key);
  }
  // More than are kept at once, so that some columns were reused.
  expect(keptKeys.size).toBeGreaterThan(64);
});

it('keeps the codes of more than 65,535 brands', () => {
  const traits = new Traits();
  for (const [slot, brand] of [65_535, 65_536, 7].entries()) traits.set(slot, 0, 1, brand, 1);
  expect([...traits.brands.subarray(0, 3)]).toEqual([65_535, 65_536, 7]);
});

it('takes any text as a name and finds it by that text', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 12 }),
    fc.string({ unit: fc.constantFrom(...`12048 xm/-.,"'%in&a`), maxLength: 14 }),
  );
  fc.assert(
    fc.property(texts, text => {
      const name = `bolt ${text}`.trim();
      expect(shopOf(name).find(name).items).toEqual([name]);
    }),
    { seed: 3, numRuns: 500 },
  );
});

it('does not grow as the same products are edited again and again', () => {
  const { index, products: stock } = shopOf(...Array<string>(200).fill('Bolt'));
  const editAll = (round: number) => {
    const tag = (seq: number) => `${1000 + round}k${seq}`;
    index.upsert(
      stock.map(p => ({ ...p, name: `Bolt ${tag(p.seq)}`, brand: `Make ${1000 + round}` })),
    );
  };
  const footprint = () => [
    index.size,
    index.words.dictionary.size,
    index.words.dictionary.texts.length,
    index.words.postings.values.length,
    index.words.tokens.values.length,
    index.brands.byCode.length,
  ];
  for (let round = 0; round < 5; round++) editAll(round);
  const settled = footprint();
  for (let round = 5; round < 60; round++) editAll(round);
  expect(footprint()).toEqual(settled);
});

it('finds the words that are in the dictionary, through entries and removals', () => {
  const words = fc.array(fc.nat(300).map(String), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(fc.array(fc.tuple(words, words), { maxLength: 6 }), rounds => {
      const dictionary = new Dictionary();
      const numbers = new Map<string, number>();
      for (const [entered, removed] of rounds) {
        for (const text of entered) numbers.set(text, dictionary.enter(text));
        dictionary.remove(new Set(removed.flatMap(text => numbers.get(text) ?? [])));
        for (const text of removed) numbers.delete(text);
        const all = Array.from({ length: 301 }, (_, number) => String(number));
        expect(all.map(text => dictionary.find(text))).toEqual(
          all.map(text => numbers.get(text) ?? 0),
        );
      }
    }),
    { seed: 3, numRuns: 50 },
  );
});

it('tells one slip as the library does', () => {
  const words = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(words, words, (one, other) => {
      expect(isSlipsApart(one, other, 1)).toBe(distance(one, other).steps === 1);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
