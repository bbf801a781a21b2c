import { expect, type Page } from '@playwright/test';
import { field } from './screen';

export function quantity(page: Page, name: string) {
  return field(page, `Quantity of ${name}`);
}

export function plus(page: Page, name: string) {
  return field(page, `Increase: Quantity of ${name}`);
}

export function expectTotal(page: Page, name: 'Subtotal' | 'VAT' | 'Total', amount: string) {
  return expect(page.getByRole('row', { name: `${name} ${amount}`, exact: true })).toBeVisible();
}

/** The newest step of the open order's timeline. */
export function latestStep(page: Page) {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').last();
}

/** The next such request does its work on the server, but its reply never arrives. */
export function loseReplyOf(page: Page, method: string, path: RegExp) {
  let isLost = false;
  return page.route(path, async route => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

/** The device saves what it has seen after a pause, which a restart must not cut short. */
export function expectStored(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}
