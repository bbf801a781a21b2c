import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '../../server/test/support/people';

/** Screens behind the open one stay in the page, so text is looked for among what can be seen. */
export function seen(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Its name ends in its badge's number, if it has one: "Cart (2)". */
export function tab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name });
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

/** The toast that says this lies wholly above these parts of the screen. */
export async function expectToastAbove(page: Page, text: string | RegExp, ...parts: Locator[]) {
  const toast = (await page.getByTestId('toast').filter({ hasText: text }).boundingBox())!;
  for (const part of parts) {
    expect((await part.boundingBox())!.y).toBeGreaterThanOrEqual(toast.y + toast.height);
  }
}
