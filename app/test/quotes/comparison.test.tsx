import { fireEvent, screen } from '@testing-library/react-native';
import { startFakeServer } from '../support/fake/server';
import { fill, pass, press } from '../support/renderApp';
import { announceChange, confirm, labelsOf, openComparison, startWithRfq } from './support';

const quoteOrder = () => labelsOf(/^Q\d+: /).map(label => label.split(':')[0]);
const lineOrder = () => labelsOf(/, Q1: .* each/).map(label => label.split(',')[0]);

test('the verdict and each cell say that a quote is late, partial or lapsed', async () => {
  const { server, rfq } = startWithRfq();
  const { offer, inDays } = server.rfqs;
  offer(rfq, ['1.00', '1.00'], { validUntil: inDays(-1) });
  offer(rfq, ['8.00', '10.00'], { leadDays: 13 });
  offer(rfq, ['9.00', '15.00'], { leadDays: 3 });
  offer(rfq, ['7.00', null]);
  await openComparison(server);

  screen.getByText(
    'Q2 is lowest but arrives 3 days after you need it. Q3 arrives in time for €20.00 more. Q4 covers only 1 of 2 lines.',
  );
  expect(labelsOf(/^Q\d: /)).toEqual([
    'Q2: €100.00, Lowest total',
    'Q3: €120.00, +€20.00 (20.0%)',
    'Q4: €70.00, 1 of 2 lines',
    'Q1: €12.00, Expired',
  ]);
  screen.getByLabelText('Anchor bolt, Q4: €7.00 each, €70.00 in all, Best price');
  screen.getByLabelText('Bracket, Q4: Not quoted');
  screen.getByLabelText('Like for like, Q4: €70.00, Lowest');
  screen.getByLabelText('Lead time, Q2: 13 days, 3 days late');
  screen.getByLabelText('You save, Q3: €5.00 more, on 1 line');
  expect(screen.getByRole('button', { name: 'Accept Q1' })).toBeDisabled();

  await press('More figures');
  screen.getByLabelText('Total with VAT, Q2: €125.00');
  await press(/^Sort quotes by/);
  await press('Lead time', 'radio');
  expect(quoteOrder()).toEqual(['Q3', 'Q4', 'Q2', 'Q1']);
  await press('Q2 vs Q3');
  expect(quoteOrder()).toEqual(['Q3', 'Q2']);
  await press('Q2 vs Q3');
  await press('Choose quotes');
  await press(/^Q4/, 'checkbox');
  expect(quoteOrder()).toEqual(['Q3', 'Q2', 'Q1']);
});

test('the deciding lines of a long RFQ come first, and only nearby rows are drawn', async () => {
  const server = startFakeServer();
  const lines = Array.from({ length: 200 }, (_, line) => ({ freeText: `Part ${line}` }));
  const rfq = server.rfqs.ask(lines);
  const dearer: Record<number, string> = { 90: '3.00', 150: '9.00' };
  server.rfqs.offer(
    rfq,
    lines.map(() => '1.00'),
  );
  server.rfqs.offer(
    rfq,
    lines.map((_, line) => dearer[line] ?? '1.00'),
  );
  await openComparison(server);
  expect(lineOrder()).not.toContain('Part 199');

  const scrollTo = (y: number) =>
    fireEvent.scroll(screen.getByTestId('matrix-rows'), { nativeEvent: { contentOffset: { y } } });
  scrollTo(12_000);
  expect(lineOrder()).toContain('Part 199');
  expect(lineOrder()).not.toContain('Part 0');
  scrollTo(0);

  await press('Differences only');
  expect(lineOrder()).toEqual(['Part 90', 'Part 150']);
  await press('Biggest gaps first');
  expect(lineOrder()).toEqual(['Part 150', 'Part 90']);
});

test('a revision arrives live and shows what it changed', async () => {
  const { server, rfq } = startWithRfq();
  const first = server.rfqs.offer(rfq, ['8.00', '10.00']);
  await openComparison(server);
  server.rfqs.offer(rfq, ['7.50', '10.00'], { replaces: first.id, leadDays: 7 });
  await announceChange(server);

  screen.getByLabelText('Q1: €100.00, Revised as Q2');
  screen.getByLabelText(/^Anchor bolt, Q2: €7\.50 each.*was €8\.00$/);
  await press('More figures');
  screen.getByLabelText(/^Changes, Q2: -€5\.00, from Q1\s1 price changed\slead time \+2 days$/);
});

test('the accept sheet warns of gaps, lateness and approval, and survives a withdrawal', async () => {
  const { server, rfq } = startWithRfq();
  const quote = server.rfqs.offer(rfq, ['8.10', null], { leadDays: 11 });
  server.rfqs.offer(rfq, ['8.00', '10.00']);
  await openComparison(server);
  await press('Accept Q1');
  screen.getByText(/^1 line is not covered:\s• Bracket$/);
  screen.getByText(/, 1 day after you need it\.$/);
  screen.getByText('The order will need approval: it is over your limit of €100.00.');
  screen.getByText('Q2 will be declined.');

  quote.state = 'withdrawn';
  await press('Accept and go to cart');
  await screen.findByText('Q1 has been withdrawn by the supplier.');
  await pass(500);
  expect(screen.getByRole('button', { name: 'Accept and go to cart' })).toBeDisabled();
});

test('what is in the cart counts towards approval', async () => {
  const { server, rfq } = startWithRfq();
  server.rfqs.offer(rfq, ['7.00', '5.00']);
  await openComparison(server);
  await press('Accept Q1');
  screen.getByText('The order needs no approval.');

  server.cart.quantities.set(rfq.lines[0].productId!, 1);
  await announceChange(server);
  screen.getByText(/with the rest of your cart, it is over your limit/);
});

test('an accepted quote can go into the cart again', async () => {
  const { server, rfq } = startWithRfq();
  server.rfqs.offer(rfq, ['7.00', '5.00']);
  server.rfqs.offer(rfq, ['8.00', '5.00']);
  await openComparison(server);
  await press('Accept Q2');
  await press('Accept and go to cart');
  await press(/^RFQs/, 'tab');
  await screen.findByText(
    /^Buyer accepted Q2 on .* Q1 was €10\.00 lower\. It has not been ordered/,
  );

  await press('Put Q2 in the cart');
  await press('Put in my cart');
  expect(server.requestsTo('acceptQuote')).toHaveLength(2);
});

test('closing takes a reason and declines the quotes', async () => {
  const { server, rfq } = startWithRfq();
  server.rfqs.offer(rfq, ['7.00', '5.00']);
  await openComparison(server);
  await press('RFQ details');
  await press('Close RFQ');
  await fill('Reason (optional)', 'Job cancelled');
  await confirm('Close RFQ');

  await screen.findByText(/^Buyer closed this RFQ on /);
  screen.getByLabelText('Q1: €80.00, Declined');
  expect(rfq.closed?.reason).toBe('Job cancelled');
});
