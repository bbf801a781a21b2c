import {
  type EndpointName,
  endpoints,
  errorSchema,
  priceColumns,
  productColumns,
} from '@b2b/domain';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import type { Person } from '../support/people';
import { startSite } from '../support/site';
import { buildExamples, type Example, send } from './examples';

const SEED = 61027;

const awkwardText = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    '\n',
    '__proto__',
    'constructor',
    "'; drop table orders; --",
    '%',
    '\\',
    '"',
    '(((',
  ],
  ...[
    '-1',
    '0',
    '1e9',
    '1e400',
    '0.00001',
    '99999999.9999',
    '9'.repeat(40),
    'NaN',
    '1,234',
    '€',
    '=1+1',
  ],
  ...[
    '0000-00-00',
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '03/04/2027',
    'İ',
    'ß',
    '六角',
    '😀',
    'x'.repeat(1001),
  ],
  '6f1c2f0e-5b7a-4c57-8e59-0d9b1a7c3e42',
);
const text = fc.oneof(
  awkwardText,
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme-ascii' }),
);
const awkwardNumber = fc.constantFrom(
  -1,
  0,
  0.5,
  499,
  99_999,
  999_999_999,
  2 ** 31,
  2 ** 53,
  1e308,
);
const value = fc.oneof(
  text,
  awkwardNumber,
  fc.constantFrom(null, undefined, '\ud800', [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The example with one value replaced, at a depth that `route` picks. */
function mutate(example: unknown, [turn, ...route]: number[], replacement: unknown): unknown {
  const keys = typeof example === 'object' && example !== null ? Object.keys(example) : [];
  if (turn === undefined || keys.length === 0) return replacement;
  const copy = structuredClone(example) as Record<string, unknown>;
  const key = keys[turn % keys.length];
  copy[key] = mutate(copy[key], route, replacement);
  return copy;
}

let staff: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
});

async function expectAnswered(as: Person, name: EndpointName, request: Example) {
  const { status, text: reply } = await send(as, name, request);
  expect(status, `${name} ${JSON.stringify(request)}`).toBeLessThan(500);
  (status === 200 ? endpoints[name].reply : errorSchema).parse(JSON.parse(reply));
}

it.each(Object.keys(endpoints) as EndpointName[])(
  '%s answers odd input within its contract',
  async name => {
    const { examples, customer } = await buildExamples(staff);
    const { access } = endpoints[name];
    const person =
      access !== 'guest' && access.some(role => role === 'staff') ? staff : customer.admin;
    const example = examples[name];
    const routes = fc.array(fc.nat(), { minLength: 1, maxLength: 3 });
    for (const [part, values, numRuns] of [
      ['body', value, 40],
      ['query', text, 20],
      ['params', awkwardText, 4],
    ] as const) {
      if (!example[part]) continue;
      for (const [route, replacement] of fc.sample(fc.tuple(routes, values), {
        seed: SEED,
        numRuns,
      })) {
        await expectAnswered(person, name, {
          ...example,
          [part]: mutate(example[part], route, replacement),
        });
      }
    }
  },
);

it('answers any search or pasted list', async () => {
  const { owner } = await buildExamples(staff);
  const word = fc.oneof(
    text,
    fc.constantFrom('part', 'norvik', 'prat', 'p-', 'm8x40', '1/2"', '12', 'x', '\t', ';'),
  );
  for (const words of fc.sample(fc.array(word, { maxLength: 20 }), { seed: SEED, numRuns: 200 })) {
    await expectAnswered(owner, 'searchProducts', {
      query: { q: [...words.join(' ')].slice(0, 150).join('') },
    });
    await expectAnswered(owner, 'lookUpProducts', {
      body: { text: words.join(words.length % 2 ? '\n' : ' ') },
    });
  }
});

it('answers any value in a CSV file', async () => {
  const { examples } = await buildExamples(staff);
  const { sku } = examples.updateProduct.body as { sku: string };
  for (const [name, header, row] of [
    [
      'importProducts',
      productColumns,
      ['F-1', 'Pin', '1.50', 'Norvik', 'A > B', 'Steel', 'pc', '6', '19', '4', '1'],
    ],
    ['importPrices', priceColumns, [sku, '1.50', '2027-01-01', '2027-12-31']],
  ] as const) {
    const cases = fc.tuple(fc.nat(), text, fc.boolean());
    for (const [column, cell, quoted] of fc.sample(cases, { seed: SEED, numRuns: 200 })) {
      const cells = row.with(
        column % row.length,
        quoted ? `"${cell.replaceAll('"', '""')}"` : cell,
      );
      await expectAnswered(staff, name, { ...examples[name], file: `${header}\n${cells}` });
    }
  }
});
