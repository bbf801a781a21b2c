import { screen } from '@testing-library/react-native';
import { startFakeServer } from '../support/fake/server';
import { pass, press, renderApp } from '../support/renderApp';

/** The buyer's cart, with 1 anchor bolt and 6 nitrile gloves. */
export async function openCart() {
  const server = startFakeServer();
  const [bolt, glove] = server.catalogue.products;
  server.cart.quantities.set(bolt.id, 1).set(glove.id, 6);
  const app = await renderApp({ as: 'buyer', at: 'cart', server });
  await pass(1000);
  return { ...app, bolt, glove };
}

export const plus = (name: string) => press(`Increase: Quantity of ${name}`);
export const quantityOf = (name: string) => screen.getByLabelText(`Quantity of ${name}`);
