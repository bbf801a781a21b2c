import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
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

/** Runs axe in both themes, and leaves a screenshot of each in the test's output folder. */
export async function expectAccessible(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    await page.screenshot({ path: test.info().outputPath(`${name}-${colorScheme}.png`) });
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, nodes: nodes.map(node => node.html) }));
    expect(serious, `${name} in the ${colorScheme} theme`).toEqual([]);
  }
}
