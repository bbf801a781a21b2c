import { fireEvent, screen } from '@testing-library/react-native';
import { emit } from '../support/fake/channel';
import { type FakeServer, startFakeServer } from '../support/fake/server';
import { pass, renderApp } from '../support/renderApp';

/** 10 anchor bolts at an own price of 8.50, and 2 brackets as free text. */
export function startWithRfq() {
  const server = startFakeServer();
  const bolt = server.catalogue.products.find(({ sku }) => sku === 'AB-100')!;
  const rfq = server.rfqs.ask([
    { productId: bolt.id, qty: 10 },
    { freeText: 'Bracket', qty: 2 },
  ]);
  return { server, rfq };
}

/** Jest lays nothing out, so the matrix is told its size. */
export async function layOutMatrix(width = 900) {
  const layout = { x: 0, y: 0, width, height: 600 };
  fireEvent(await screen.findByTestId('matrix'), 'layout', { nativeEvent: { layout } });
  await pass(0);
}

export async function openComparison(server: FakeServer, as: 'buyer' | 'staff' = 'buyer') {
  await renderApp({ server, as, at: `rfqs/${server.rfqs.all[0].id}` });
  await layOutMatrix();
}

export async function announceChange(server: FakeServer) {
  const [{ companyId, id }] = server.rfqs.all;
  emit('rfqs', companyId, { rfqId: id });
  await pass(500);
}

/** Presses the button of the topmost sheet, where the one below has a button of the same name. */
export async function confirm(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await pass(0);
}

export const labelsOf = (pattern: RegExp): string[] =>
  screen
    .queryAllByLabelText(pattern)
    .map(node => node.props['aria-label'] ?? node.props.accessibilityLabel);
