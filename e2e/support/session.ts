import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Person } from '../../server/test/support/people';

/** Leaves in the browser's storage what the app itself does at sign-in. */
export async function storeSession(page: Page, person: Person) {
  await person.signIn();
  const { member, accessToken, refreshToken } = person.tokens!;
  const id = randomUUID();
  const slices = {
    session: { id, member },
    tokens: { sessionId: id, accessToken, refreshToken },
    preferences: { language: member.locale },
  };
  await page.goto('/health');
  await page.evaluate(stored => {
    localStorage.clear();
    for (const [name, fields] of Object.entries(stored)) {
      const entries = Object.entries({ ...fields, _persist: { version: 1 } });
      const texts = entries.map(([field, value]) => [field, JSON.stringify(value)]);
      localStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(texts)));
    }
  }, slices);
}
