import { type ImportReport, limits } from '@b2b/domain';
import { pick } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { refuse } from '../support/fake/handlers';
import { startFakeServer } from '../support/fake/server';
import { fill, pass, press, renderApp } from '../support/renderApp';

async function editProduct() {
  const server = startFakeServer();
  const product = Object.assign(server.catalogue.products[0], { onHand: 520, lowStockAt: 5 });
  server.handlers.updateProduct = () => product;
  await renderApp({ server, as: 'staff', at: `catalogue/${product.id}/edit` });
  return server;
}

test('saving a product sends only what was changed', async () => {
  const server = await editProduct();
  await fill('Name', 'Sleeve anchor');
  await fill('List price', '10');
  await press('Save');
  expect(server.requestsTo('updateProduct').map(({ body }) => body)).toEqual([
    { name: 'Sleeve anchor' },
  ]);
});

test('the shelf count shows what open orders leave of it', async () => {
  await editProduct();
  await fill('Count on the shelf', '15');
  expect(screen.getByText('Open orders take 20, which leaves -5.')).toBeOnTheScreen();
});

test('a repeated specification is marked, and nothing is sent', async () => {
  const server = await editProduct();
  for (const number of [1, 2]) {
    await press('Add specification');
    await fill(`Property ${number}`, 'Size');
  }
  await press('Save');
  expect(screen.getByLabelText('Property 2')).toHaveProp(
    'accessibilityHint',
    'Appears more than once',
  );
  expect(server.requestsTo('updateProduct')).toEqual([]);
});

const report: ImportReport = {
  created: 1,
  updated: 0,
  unchanged: 0,
  headers: ['Item'],
  columns: { sku: 'Item' },
  rows: [],
  problems: [],
  problemCount: 0,
};

async function openImport(size = 100) {
  const file = { uri: 'file:///parts.csv', name: 'parts.csv', type: 'text/csv', size };
  jest.mocked(pick).mockResolvedValue([file] as never);
  const { server } = await renderApp({ as: 'staff' });
  server.handlers.importProducts = () => report;
  await press('Import');
  await press('Choose file');
  return server;
}

test('a file past the limit is refused before it is sent', async () => {
  const server = await openImport(limits.csvBytes + 1);
  expect(await screen.findByText('This is larger than the limit of 50 MB.')).toBeOnTheScreen();
  expect(server.requestsTo('importProducts')).toEqual([]);
});

test('an import that is refused after a clean preview lists its bad rows', async () => {
  const server = await openImport();
  const place = { row: 7, column: 'sku', header: 'Item', value: 'X', message: '' } as const;
  const problems = [{ ...place, kind: 'repeats_row', otherRow: 2 }];
  server.handlers.importProducts = () =>
    refuse('import_refused', { ...report, problems, problemCount: 1 });
  await screen.findByText('Ready to import');
  await press('Start import');
  expect(await screen.findByText('Row 7, column Item, “X”')).toBeOnTheScreen();
  expect(screen.getByText('Already given in row 2')).toBeOnTheScreen();
});

test('an import whose sheet was closed still reports its result', async () => {
  const server = await openImport();
  server.handlers.importProducts = () => new Promise(resolve => setTimeout(resolve, 2000, report));
  await screen.findByText('Ready to import');
  await press('Start import');
  await press('Close');
  await pass(2000);
  expect(screen.getByText('Import finished: 1 new, 0 changed, 0 unchanged')).toBeOnTheScreen();
});
