import { type ImportReport, limits } from '@b2b/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import type { ChangeEvent } from '../src/database/events';
import { inDays } from './support/people';
import { startSite } from './support/site';

type Site = Awaited<ReturnType<typeof startSite>>;
type File = string | Uint8Array;
type Form = { columns?: Record<string, string | null> | string; encoding?: string };

let site: Site;
let acme: Awaited<ReturnType<Site['staff']['addCustomer']>>;
const events: ChangeEvent[] = [];

beforeAll(async () => {
  site = await startSite();
  acme = await site.staff.addCustomer();
  site.server.db.subscribe(heard => void events.push(...heard));
});

const load = (file: File, body: Form = {}) => site.staff.call('importProducts', { file, body });
const preview = (file: File, body: Form = {}) =>
  site.staff.call('importProducts', { file, body, query: { dryRun: true } });
const loadPrices = (file: File, dryRun = false) =>
  site.staff.call('importPrices', { file, body: {}, params: { id: acme.id }, query: { dryRun } });
const placesOf = ({ problems }: ImportReport) => problems.map(p => [p.row, p.column, p.kind]);

async function stored(sku: string) {
  const found = await site.server.db.query
    .selectFrom('products')
    .select('id')
    .where('sku', '=', sku)
    .executeTakeFirst();
  return found && site.staff.call('getProduct', { params: found });
}

describe('importing products', () => {
  it('reads every column, and gives a new product its defaults', async () => {
    const report = await load(
      'sku,name,listPrice,brand,category,description,unit,packSize,vatPercent,stockQty,lowStockAt\n' +
        'F-1,Bolt,1.20,Korvik,Fixings > Bolts >5 mm,"Two\r\nlines, ""quoted""",each,50,7.5%,400,20\n' +
        'F-2,Nut,0.30,,fixings>Nuts,,,,,,\n',
    );
    expect(report).toMatchObject({ created: 2, updated: 0, problemCount: 0 });
    const [bolt, nut] = [await stored('F-1'), await stored('F-2')];
    expect(bolt).toMatchObject({
      name: 'Bolt',
      listPrice: '1.20',
      brand: 'Korvik',
      categoryPath: [{ name: 'Fixings' }, { name: 'Bolts >5 mm' }],
      description: 'Two\nlines, "quoted"',
      unit: 'each',
      packSize: 50,
      vatRate: '0.075',
      onHand: 400,
      lowStockAt: 20,
    });
    expect(nut).toMatchObject({ packSize: 1, onHand: 0, vatRate: '0.25', brand: '' });
    expect(nut?.categoryPath).toMatchObject([bolt?.categoryPath[0], { name: 'Nuts' }]);
  });

  it('keeps the zeros of a SKU beside a decimal comma', async () => {
    await load('sku;price;name\n0042;8,50;Washer');
    expect(await stored('0042')).toMatchObject({ listPrice: '8.50' });
  });

  it('keeps a price of 0.0009 and a name of 700 characters', async () => {
    const name = 'n'.repeat(700);
    await load(`sku,name,listPrice\nTINY,${name},0.0009`);
    expect(await stored('TINY')).toMatchObject({ name, listPrice: '0.0009' });
  });

  it('changes only the stock from a stock file that spells the SKU in another case', async () => {
    const before = await site.staff.addProduct({ sku: 'Ab-100', brand: 'Korvik', stockQty: 9 });
    await acme.buyer.order([before, 4]);
    expect(await load('SKU,Stock\naB-100,50')).toMatchObject({ created: 0, updated: 1 });
    expect(await stored('Ab-100')).toEqual({ ...before, onHand: 50, stockQty: 46 });
  });

  it('leaves alone what an empty cell lacks, and writes only rows that differ', async () => {
    await load('sku,name,price,brand,pack\nU-1,One,1,Old,2\nU-2,Two,2,Old,2\nU-3,Three,3,Old,2');
    events.length = 0;
    const report = await load(
      'sku,name,price,brand,pack,category,vat\nU-1,,5,,4,,0\nU-2,Zwei,,New,,Spares\nU-3,Three,3.0,,2',
    );
    expect(report).toMatchObject({ created: 0, updated: 3, unchanged: 1 });
    const [one, two] = [await stored('U-1'), await stored('U-2')];
    expect(one).toMatchObject({ name: 'One', listPrice: '5.00', packSize: 4, vatRate: '0.00' });
    expect(two).toMatchObject({ name: 'Zwei', listPrice: '2.00', brand: 'New', packSize: 2 });
    expect(two?.categoryPath).toMatchObject([{ name: 'Spares' }]);
    expect(events).toEqual([
      { type: 'categories_changed' },
      { type: 'products_changed', productIds: [one?.id, two?.id] },
    ]);
  });

  it('reads a long file whole, whatever its cells hold', async () => {
    const text = fc.string({
      unit: fc.constantFrom(...'ab ,;"\n\t€'),
      maxLength: 300,
      size: 'max',
    });
    const rows = fc
      .sample(text, { seed: 3, numRuns: 4000 })
      .map((filler, index) => ({ sku: `L-${index}`, name: `<${filler}>`, listPrice: '1' }));
    expect(await load(Papa.unparse(rows))).toMatchObject({ created: rows.length });
    const saved = await site.server.db.query
      .selectFrom('products')
      .select('name')
      .where('sku', 'like', 'L-%')
      .orderBy('seq')
      .execute();
    expect(saved).toEqual(rows.map(({ name }) => ({ name })));
    const repeated = await preview(Papa.unparse([...rows, rows[0]]));
    expect(repeated.problems).toMatchObject([{ row: 4002, otherRow: 2 }]);
  });

  it.each([0, 1, 2, 3])('counts rows alike wherever a long file is cut (%i)', async shift => {
    const file = `sku,name,price${' '.repeat(shift)}\r\n${',,\r\n'.repeat(70_000)}Z,Last,x`;
    expect(placesOf(await preview(file))).toEqual([[70_002, 'listPrice', 'number']]);
  });

  it('finds what it imported at once', async () => {
    await load('sku,name,price,category\nS-1,Zephyr clamp,1,Rigging');
    const { items } = await acme.buyer.call('searchProducts', { query: { q: 'zephyr' } });
    expect(items).toMatchObject([{ sku: 'S-1' }]);
  });

  it('creates a product once when the same file arrives twice at once', async () => {
    const file = 'sku,name,price,category\nTWICE,Twice,1,Racing';
    const reports = await Promise.all([load(file), load(file)]);
    expect(reports.map(report => report.created).sort()).toEqual([0, 1]);
  });
});

describe('a file as a spreadsheet saves it', () => {
  beforeAll(() => load('sku,name,listPrice,stockQty\n007,Öl – 5 €,1234.5,2500\nV-2,Rag,8.5,3'));

  const windows = 'sku;name;listPrice;stockQty\r\n007;Öl – 5 €;1234,5;2500\r\nV-2;Rag;8,5;3\r\n';
  it.each<[string, File, Form?]>([
    ['title and blank rows', `Price list\nSpring, 2027\n\n${windows}\n;;;\n`],
    ['a byte order mark', `\ufeff${windows}`],
    ['Windows-1252', iconv.encode(windows, 'cp1252'), { encoding: 'windows-1252' }],
    [
      'UTF-16 and tabs',
      iconv.encode(windows.replaceAll(';', '\t'), 'utf-16'),
      { encoding: 'utf-16' },
    ],
    ['look-alike letters and spaces', windows.normalize('NFD').replaceAll(' ', '\u00a0')],
    [
      'a separator after every row',
      'sku,name,price,stock\n007,Öl – 5 €,1234.5,2500,\nV-2,Rag,8.5,3,',
    ],
    ['a title that names some columns', `Code;AC-1;Brand;Korvik\n${windows}`],
    ['old Mac line ends', windows.replaceAll('\n', '')],
    ['a repeated header', windows.replace('V-2', 'sku;name;listPrice;stockQty\nV-2')],
    [
      'other headers in another order',
      'Qty, Unit Price (USD) ,Notes,ITEM_NO,Product name\n"2,500.00","$1,234.50",x,="007",Öl – 5 €\n3,$8.50,,V-2,Rag',
    ],
    [
      'German headers and numbers',
      'Art.-Nr.;Bezeichnung;Preis;Bestand\n007;Öl – 5 €;1.234,50 €;2.500\nV-2;Rag;8,50 €;3',
    ],
  ])('with %s says the same', async (_, file, form) => {
    const report = await load(file, form);
    expect(report).toMatchObject({ created: 0, updated: 2, unchanged: 2 });
    expect(Object.values(report.columns).filter(Boolean)).toHaveLength(4);
  });
});

describe('a file with problems', () => {
  it.each([
    ['Total,,12.50', 'sku', 'totals_row'],
    [',Total,12.50', 'sku', 'required'],
    ['good,Again,2', 'sku', 'repeats_row'],
    ['4.00638E+12,Barcode,2', 'sku', 'sku_mangled'],
    [`${'s'.repeat(65)},Long,2`, 'sku', 'too_long'],
    ['B,,2', 'name', 'needed_when_new'],
    ['B,Bad,"1,234"', 'listPrice', 'ambiguous_number'],
    ['B,Bad,on request', 'listPrice', 'number'],
    ['B,Bad,-2', 'listPrice', 'price'],
    ['B,Bad,0.00001', 'listPrice', 'price'],
    ['B,Bad,2,0.19', 'vatPercent', 'vat_fraction'],
    ['B,Bad,2,101', 'vatPercent', 'vat_rate'],
    ['B,Bad,2,,1.5', 'packSize', 'whole_number'],
    ['B,Bad,2,,0', 'packSize', 'too_small'],
    [`B,Bad,2,,,${'a > '.repeat(8)}z`, 'category', 'too_deep'],
    ['B,Bad,2,,,,50', null, 'extra_cells'],
    ['B,Bad,2,50,,,', null, 'extra_cells'],
    ['B,"Bad,2\nC,Next,3', null, 'broken_quotes'],
  ])('is refused whole for the row %j', async (line, column, kind) => {
    const file = `sku,name,price,vat,pack,category\nGOOD,Good,1,,,Unwanted\n${line}`;
    events.length = 0;
    const refusal = await site.staff.refusal('importProducts', { file, body: {} });
    expect(refusal).toMatchObject({ status: 422, code: 'import_refused' });
    expect(refusal.message).toContain('Row 3');
    expect(placesOf(refusal.details as ImportReport)).toEqual([[3, column, kind]]);
    expect(await stored('GOOD')).toBeUndefined();
    expect(events).toEqual([]);
  });

  it('names the row and column of bytes that are not in the encoding', async () => {
    const file = iconv.encode('sku,Title,price\nE-1,Oil,1\nE-2,Öl,1', 'cp1252');
    const { problems } = await preview(file);
    expect(problems).toMatchObject([{ row: 3, column: 'name', header: 'Title', kind: 'encoding' }]);
    expect(placesOf(await preview(iconv.encode('sku,name\nE,x', 'utf-16')))).toEqual([
      [1, null, 'encoding'],
    ]);
  });

  it.each([
    ['under a blank header', 'sku,name,price,\nA,One,8.50,\nB,Two,8,50', [3]],
    ['in every row', 'sku,name,price,brand\nA,One,8,50,\nB,Two,1.209,9 €,', [2, 3]],
    [
      'nowhere, where rows end on a separator',
      'sku,name,price,stock\nA,One,8,50,\nB,Two,8.50,3,',
      [],
    ],
    ['nowhere, beside a note without a header', 'sku,name,price,\nA,One,8,ask\nB,Two,8.50,3', []],
    [
      'nowhere, if it is quoted',
      'sku,name,price,pack,stock\nA,One,"8,50",10,200,\nB,Two,"9,90",1,30,',
      [],
    ],
    ['nowhere, if it is quoted before a note', 'sku,name,price,\nA,One,"8,50",ask', []],
    ['nowhere, if the rest would not fit', 'sku,name,price,stock,\nA,One,8,50,discontinued', []],
    ['nowhere, before a name with a digit', 'sku,price,name,\nA,8,3M tape,new', []],
  ])('finds an unquoted decimal comma %s', async (_, file, rows) => {
    expect(placesOf(await preview(file))).toEqual(rows.map(row => [row, null, 'extra_cells']));
  });

  it('drops no rows above a later header that names more columns', async () => {
    const report = await preview('sku,name,price\nJ-1,One,1\nsku,name,price,stock\nJ-2,Two,2,5');
    expect(report.rows[0].values.sku).toBe('J-1');
    expect(report.problems[0]).toMatchObject({ row: 4, kind: 'extra_cells' });
  });

  it('stops at a quotation mark that swallows the rest of a long file', async () => {
    const report = await preview(`sku,name,price\nQ,"Open,1\n${'R,Row,1\n'.repeat(50_000)}`);
    expect(placesOf(report)).toEqual([[2, null, 'broken_quotes']]);
  });

  it('takes no more rows than a spreadsheet holds, blank ones included', async () => {
    const report = await preview(`sku,name,price\r\nA,Row,1${'\r\n'.repeat(limits.csvRows + 1)}`);
    expect(report.problems).toMatchObject([{ kind: 'too_many_rows', limit: limits.csvRows }]);
  });

  it('lists the first hundred problems and counts all', async () => {
    const report = await preview(`sku,name,price\nM,,1\n${'M,Row,x\n'.repeat(500)}`);
    expect(report.problemCount).toBe(501);
    expect(report.problems.map(p => p.row)).toEqual(Array.from({ length: 100 }, (_, i) => i + 2));
  });

  it.each(['', '\n\n', 'sku,name\n'])('has no rows in %j', async file => {
    expect(placesOf(await preview(file))).toEqual([[null, null, 'no_rows']]);
  });

  it.each([{ encoding: 'morse' }, { columns: '{' }, { columns: { colour: 'Colour' } }])(
    'is refused with the form %j',
    async body => {
      const refusal = await site.staff.refusal('importProducts', { file: 'sku,name\na,b', body });
      expect(refusal).toMatchObject({ status: 422, code: 'invalid_input' });
    },
  );

  it('always gets a report, whatever it holds', async () => {
    const line = fc.string({ unit: fc.constantFrom(...'10,,;."\n\0 -e>%€', '\ud800'), size: '+1' });
    for (const body of fc.sample(line, { seed: 4, numRuns: 150 })) {
      const report = await preview(`sku,price,vat,stock,category,name\n${body}`);
      expect(report.created + report.updated + report.problemCount).toBeGreaterThan(0);
    }
  });
});

describe('the preview', () => {
  const file = 'Spring list\nRef;Text;Cost;Cost;\nP-1;Pin;1,00;1.234,50;\n';

  it('gives the headers even when it knows none', async () => {
    const report = await preview(file);
    expect(report.headers).toEqual(['Ref', 'Text', 'Cost', 'Cost (2)']);
    expect(report.rows).toEqual([
      { row: 3, cells: ['P-1', 'Pin', '1,00', '1.234,50'], values: {} },
    ]);
    expect(placesOf(report)).toEqual([[2, 'sku', 'column_missing']]);
    const wrong = await preview(file, { columns: { sku: 'Reference' } });
    expect(wrong).toMatchObject({
      headers: report.headers,
      problems: [{ kind: 'header_unknown' }],
    });
  });

  it('shows the rows under a corrected mapping, and saves nothing', async () => {
    const columns = { sku: 'ref', name: 'Text', listPrice: 'Cost (2)' };
    expect(await preview(file, { columns })).toMatchObject({
      created: 1,
      columns: { sku: 'Ref', listPrice: 'Cost (2)', brand: null },
      rows: [{ values: { sku: 'P-1', name: 'Pin', listPrice: '1234.5' } }],
      problems: [],
    });
    expect(await stored('P-1')).toBeUndefined();
  });

  it('takes no amount of money for a VAT rate or a count', async () => {
    const { columns } = await preview('sku;name;Preis in €;MwSt €;Stock (EUR)\nP-3;Peg;10;1,90;50');
    expect(columns).toMatchObject({ listPrice: 'Preis in €', vatPercent: null, stockQty: null });
  });

  it('leaves out a column on request, and asks which of two is meant', async () => {
    const twoPrices = 'sku,name,price,Price\nP-2,Peg,1,2';
    expect(placesOf(await preview(twoPrices))).toEqual([[1, 'listPrice', 'column_ambiguous']]);
    const inEuros = await preview(twoPrices.replace('Price', 'Price (EUR)'));
    expect(placesOf(inEuros)).toEqual([[1, 'listPrice', 'column_ambiguous']]);
    const report = await preview(twoPrices, { columns: { name: null, listPrice: null } });
    expect(placesOf(report)).toEqual([[1, null, 'nothing_to_import']]);
  });
});

describe('importing contract prices', () => {
  const termsOf = async (q: string) =>
    (await site.staff.call('listPrices', { params: { id: acme.id }, query: { q } })).items
      .filter(({ sku }) => sku.toLowerCase() === q.toLowerCase())
      .map(({ price, validFrom, validTo }) => [price, validFrom, validTo]);

  it("starts today by default, and becomes the buyer's price", async () => {
    const { id } = await site.staff.addProduct({ sku: '00420' });
    expect(await loadPrices('sku;price\n00420;8,50', true)).toMatchObject({ created: 1 });
    expect(await termsOf('00420')).toEqual([]);
    await loadPrices('sku;price\n00420;8,50');
    expect(await termsOf('00420')).toEqual([['8.50', inDays(0), null]]);
    const seen = await acme.buyer.call('getProduct', { params: { id } });
    expect(seen).toMatchObject({ price: '8.50', priceSource: 'contract' });
  });

  it('updates the entry with the same start, and keeps what the file lacks', async () => {
    await site.staff.addProduct({ sku: 'Term-1' });
    await loadPrices('SKU,Price,From,To\nterm-1,7,03/04/2031,31/12/2031\nTERM-1,8,13/01/2032,');
    const file = 'sku,price,validFrom\nTerm-1,7.5,2031-04-03\nTerm-1,8,13 Jan 2032';
    expect(await loadPrices(file)).toMatchObject({ created: 0, updated: 2, unchanged: 1 });
    expect(await termsOf('Term-1')).toEqual([
      ['8.00', '2032-01-13', null],
      ['7.50', '2031-04-03', '2031-12-31'],
    ]);
    events.length = 0;
    await loadPrices(file);
    expect(events).toEqual([]);
  });

  it('lists its bad rows and saves none', async () => {
    await site.staff.addProduct({ sku: 'W' });
    const file = [
      'sku,price,validFrom,validTo',
      'W,1',
      'w,2',
      'W,1,03/04/2031',
      'W,1,2031-02-01,2031-01-31',
      'W,,2031-03-01',
      'Total,5',
    ].join('\n');
    const request = { file, body: {}, params: { id: acme.id } };
    const { details } = await site.staff.refusal('importPrices', request);
    expect(placesOf(details as ImportReport)).toEqual([
      [3, 'sku', 'repeats_row'],
      [4, 'validFrom', 'ambiguous_date'],
      [5, 'validTo', 'ends_before_start'],
      [6, 'price', 'needed_when_new'],
      [7, 'sku', 'sku_unknown'],
    ]);
    expect(await termsOf('W')).toEqual([]);
  });

  it('is only for customers', async () => {
    const params = { id: site.staff.member.companyId };
    const request = { file: 'sku,price\nW,1', body: {}, params };
    expect(await site.staff.refusal('importPrices', request)).toMatchObject({ status: 404 });
  });
});
