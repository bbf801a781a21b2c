import { act, fireEvent, screen } from '@testing-library/react-native';
import { linesAsked, termsSet } from '../../src/features/rfqDraft';
import { refuse } from '../support/fake/handlers';
import { startFakeServer } from '../support/fake/server';
import { fill, pass, press, renderApp, storedAtNextToast, storedNow } from '../support/renderApp';
import { confirm, layOutMatrix, openComparison, startWithRfq } from './support';

const button = (name: string) => screen.getByRole('button', { name });
const total = () => screen.getByTestId('running-total');

describe('New RFQ', () => {
  /** With 6 gloves, which come in packs of 6. */
  async function openDraft() {
    const server = startFakeServer();
    const product = server.catalogue.products.find(({ sku }) => sku === 'GL-6')!;
    const { store } = await renderApp({ server, as: 'buyer', at: 'rfqs' });
    act(() => {
      store.dispatch(linesAsked([{ product, qty: 5 }]));
      store.dispatch(termsSet({ neededBy: server.rfqs.inDays(5), note: '' }));
    });
    await press(/Continue draft \(1\)/);
    return { server, store, product };
  }

  test('a draft outlives a lost reply and a restart, and makes one RFQ', async () => {
    const { server, product } = await openDraft();
    await press(/Add free text/);
    await fill('Description', 'Bracket');
    await fill('Quantity', '40');
    await press('Add');
    await fill('Note for the supplier (optional)', 'Zinc plated');
    server.losesReplyOf.add('createRfq');
    server.handlers.health = () => refuse('unavailable');
    await press(/Send RFQ/);
    expect(button('Send RFQ')).toBeDisabled();

    server.handlers.health = () => ({ needsSetup: false });
    await renderApp({ server, at: 'rfqs/new' });
    await press(/Send RFQ/);
    await screen.findByText(/^No quotes yet\. /);
    expect(server.rfqs.all).toMatchObject([
      {
        note: 'Zinc plated',
        lines: [
          { productId: product.id, qty: 6 },
          { freeText: 'Bracket', qty: 40 },
        ],
      },
    ]);
    await press('Back');
    expect(button('New RFQ')).toBeEnabled();
  });

  test('its key is on disk before it is sent, and the draft is gone once that is shown', async () => {
    const { server } = await openDraft();
    const { createRfq } = server.handlers;
    let whileSending;
    server.handlers.createRfq = async request => {
      whileSending = await storedNow('persist:rfqDraft');
      return createRfq!(request);
    };
    const afterwards = storedAtNextToast('persist:rfqDraft');
    await press(/Send RFQ/);
    const [{ idempotencyKey }] = server.requestsTo('createRfq');
    expect(whileSending).toMatchObject({ idempotencyKey });
    expect(await afterwards).toMatchObject({ lines: [], idempotencyKey: null });
  });

  test('its date is the local day that was picked, written like every other', async () => {
    const { store } = await openDraft();
    await press(/^Needed by: /);
    for (const [day, hour] of [
      [27, 0],
      [28, 23],
    ]) {
      const picker = screen.UNSAFE_getByProps({ display: 'inline' });
      fireEvent(picker, 'valueChange', {}, new Date(2099, 2, day, hour, 30));
      await pass(0);
      expect(store.getState().rfqDraft.neededBy).toBe(`2099-03-${day}`);
      expect(button(`Needed by: ${day} Mar 2099`)).toBeOnTheScreen();
    }
  });

  test('a line says what is wrong with it', async () => {
    const { server } = await openDraft();
    await fill('Quantity of Nitrile glove', '7');
    screen.getByText('Must be a multiple of 6');
    await press(/Send RFQ/);
    expect(server.requestsTo('createRfq')).toEqual([]);

    await fill('Quantity of Nitrile glove', '12');
    const fields = [{ path: 'lines.0.productId', kind: 'archived', message: '' }];
    server.handlers.createRfq = () => refuse('invalid_input', { fields });
    await press(/Send RFQ/);
    // Beside the line, and above the button.
    expect(screen.getAllByText(/no longer sold/i)).toHaveLength(2);
  });
});

describe('the quote form', () => {
  async function openForm() {
    const { server, rfq } = startWithRfq();
    await renderApp({ server, as: 'staff', at: `rfqs/${rfq.id}` });
    await press(/Add quote/);
    await fill('Lead time in days', '4');
    return server;
  }

  test('starts from own prices, takes a percentage off and sets VAT on free text', async () => {
    const server = await openForm();
    expect(total()).toHaveTextContent('€85.00');
    await fill('Unit price of Bracket', '20');
    await fill('VAT on Bracket', '7');
    await press(/Percentage off/);
    await fill('Percentage', '10');
    await press('Apply');
    expect(total()).toHaveTextContent('€112.50');
    await press(/Send quote/);

    await layOutMatrix();
    screen.getByLabelText('Q1: €112.50');
    expect(server.requestsTo('createQuote')[0].body.lines).toEqual([
      { rfqLineIndex: 0, unitPrice: '7.65' },
      { rfqLineIndex: 1, unitPrice: '18.00', vatRate: '0.07' },
    ]);
  });

  test('a doubtful price is never guessed or left out', async () => {
    await openForm();
    await press(/Paste prices/);
    await fill('One price a row', '1,234\n5');
    screen.getByText(/^Row 1 could mean /);
    await fill('One price a row', 'Price\n7.00\n5.00');
    screen.getByText(/^There are 3 rows for 2 lines/);
    expect(button('Apply')).toBeDisabled();
    await fill('One price a row', '\n5.00');
    await press('Apply');
    expect(total()).toHaveTextContent('€10.00');
    await press('Undo');
    expect(total()).toHaveTextContent('€85.00');

    await fill('Unit price of Bracket', '1,234');
    expect(screen.queryByRole('button', { name: /Send quote/ })).toBeNull();
    await press('Show 1 line to correct');
    expect(screen.queryByLabelText('Unit price of Anchor bolt')).toBeNull();
  });

  test('staff revise a quote, and withdraw the revision', async () => {
    const { server, rfq } = startWithRfq();
    const first = server.rfqs.offer(rfq, ['8.00', '10.00']);
    await openComparison(server, 'staff');
    await press('Change Q1');
    await press('Revise');
    await press('Leave Bracket unquoted');
    await press(/Send quote/);
    expect(server.requestsTo('createQuote')[0].body).toMatchObject({
      replaces: first.id,
      leadDays: 5,
      lines: [{ rfqLineIndex: 0, unitPrice: '8.00' }],
    });

    await press('Change Q2');
    await press('Withdraw');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
    await pass(500);
    // Thinking better of it leaves the quote open.
    await press('Withdraw');
    await fill('Reason (optional)', 'Sold out');
    await confirm('Withdraw');
    await pass(500);
    screen.getByText('No quote is on offer: each has expired or was withdrawn.');
  });
});

test('the list shows state and quote count, and filters by state', async () => {
  const { server, rfq } = startWithRfq();
  server.rfqs.offer(rfq, ['8.00', '10.00']);
  server.rfqs.ask([{ freeText: 'Hinge' }]);
  await renderApp({ server, as: 'buyer', at: 'rfqs' });
  await screen.findByText(/^1 quote · needed by /);
  screen.getByRole('tab', { name: 'RFQs (1)' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Open' })[0]);
  await screen.findByText('Hinge');
  expect(screen.queryByText('Anchor bolt')).toBeNull();
});
