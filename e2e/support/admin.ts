import type { Page } from '@playwright/test';
import { button, field } from './screen';

export function radio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

export async function fillIn(page: Page, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
}

/** In a field that opens a sheet of options. */
export async function choose(page: Page, label: string, option: string | RegExp) {
  await button(page, new RegExp(`^${label}: `)).click();
  await radio(page, option).click();
}

export async function upload(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Reads the invite or reset link from its sheet. */
export function shownLink(page: Page) {
  return page.getByText(/^http:.*\/app\/(invite|reset)\//).innerText();
}
