import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const grounds = { dark: /^rgb\(\d\d?, /, light: /^rgb\(2\d\d, / };

async function showIn(page: Page, colorScheme: keyof typeof grounds) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('.bg-page').first()).toHaveCSS(
    'background-color',
    grounds[colorScheme],
  );
}

/** Left alone, the builder loads axe anew for every run, and again into a page of its own. */
async function violationsOn(page: Page) {
  const axeSource = (await page.evaluate('"axe" in window')) ? '/* loaded */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations;
}

/** Runs axe in both themes, and leaves a screenshot of each in the test's output folder. */
export async function expectAccessible(page: Page, name: string) {
  for (const scheme of ['dark', 'light'] as const) {
    await showIn(page, scheme);
    const violations = await violationsOn(page);
    await page.screenshot({ path: test.info().outputPath(`${name}-${scheme}.png`) });
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, nodes: nodes.map(node => node.html) }));
    expect(serious, `${name} in the ${scheme} theme`).toEqual([]);
  }
}
