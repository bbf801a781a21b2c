import sharp from 'sharp';
import { inDays } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { choose, fillIn, upload } from './support/admin';
import { expect, test } from './support/fixtures';
import { button, field, seen } from './support/screen';

test('staff create a product in a new category, give it images and archive it', async ({
  page,
  openAs,
  staff,
}) => {
  await staff.call('createCategory', { body: { name: 'Fixings' } });
  await openAs(staff, 'catalogue');
  await button(page, 'Edit categories').click();
  await button(page, 'Add category').click();
  await fillIn(page, { Name: 'Bolts' });
  await choose(page, 'Inside', 'Fixings');
  await expectAccessible(page, 'category');
  await button(page, 'Save').click();
  await expect(button(page, 'Bolts')).toBeVisible();
  await expectAccessible(page, 'categories');

  await page.goto('/app/catalogue/new');
  await fillIn(page, { SKU: 'AB-100', Name: 'Anchor bolt', 'List price': '0.0044' });
  await fillIn(page, { 'VAT rate': '7.7', 'Pack size': '6', 'Count on the shelf': '1,200' });
  await choose(page, 'Category', 'Fixings › Bolts');
  await expectAccessible(page, 'product-form');
  await button(page, 'Add specification').click();
  await button(page, 'Add specification').click();
  await fillIn(page, { 'Property 1': '10', 'Value 1': 'x', 'Property 2': 'Size', 'Value 2': 'M8' });
  await button(page, 'Move specification 2 up').click();
  await expectAccessible(page, 'product-specs');
  await button(page, 'Save').click();

  await button(page, 'Images').click();
  await upload(page, 'Add image', 'notes.png', Buffer.from('no image'));
  await expect(seen(page, /^Choose a JPEG, PNG/)).toBeVisible();
  for (const [index, background] of ['teal', 'orange'].entries()) {
    const picture = sharp({ create: { width: 300, height: 200, channels: 3, background } });
    await upload(page, 'Add image', 'bolt.png', await picture.png().toBuffer());
    await expect(button(page, `Remove image ${index + 1}`)).toBeVisible();
  }
  await expectAccessible(page, 'images');
  const params = { id: page.url().split('/').at(-1)! };
  const { imageIds } = await staff.call('getProduct', { params });
  await button(page, 'Remove image 1').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove image 2')).toBeHidden();
  await button(page, 'Close').click();

  await button(page, 'Set stock').click();
  await fillIn(page, { 'Low from': '50' });
  await expectAccessible(page, 'stock');
  await button(page, 'Save').click();

  await button(page, 'Archive').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
  await expect(button(page, 'Restore')).toBeVisible();
  await expectAccessible(page, 'archived');
  await button(page, 'Restore').click();
  await expect(seen(page, 'AB-100 is on sale again')).toBeVisible();
  expect(await staff.call('getProduct', { params })).toMatchObject({
    archived: false,
    listPrice: '0.0044',
    vatRate: '0.077',
    packSize: 6,
    onHand: 1200,
    lowStockAt: 50,
    imageIds: [imageIds[1]],
    categoryPath: [{ name: 'Fixings' }, { name: 'Bolts' }],
    specRows: [{ name: 'Size' }, { name: '10' }],
  });
});

test('keys alone pick a product for a price, which says its category', async ({
  page,
  openAs,
  staff,
  customer: { admin },
}) => {
  const { id: categoryId } = await staff.call('createCategory', {
    body: { name: 'Ferrite beads' },
  });
  for (let part = 1; part <= 9; part++)
    await staff.addProduct({ name: `GZ160${part}`, categoryId });
  await openAs(staff, `account/customers/${admin.member.companyId}/prices`);
  await button(page, 'Add price').click();
  await button(page, /^Product: /).click();
  await expect(field(page, 'Name, SKU, brand or category')).toBeFocused();
  const last = button(page, /^GZ1609 Ferrite beads/);
  await last.waitFor();
  await expect(last).not.toBeInViewport();
  for (let row = 0; row < 9; row++) await page.keyboard.press('ArrowDown');
  await expect(last).toBeInViewport();
  await page.keyboard.press('Enter');
  await expect(button(page, /^Product: .*GZ1609/)).toBeVisible();
});

test('in German, staff correct an import and type prices with a decimal comma', async ({
  page,
  openAs,
  staff,
  customer,
}) => {
  // In Windows-1252, 0x96 is a dash and 0x80 the euro sign.
  const file = (price: string) =>
    Buffer.from(
      `Artikelnummer;Bezeichnung;Abgabe\r\n0042;Dübel \x96 grün;8,50 \x80\r\nS-7;Säge;${price}\r\n`,
      'latin1',
    );
  await staff.call('updateProfile', { body: { locale: 'de' } });
  await openAs(staff, 'catalogue');
  await button(page, 'Importieren').click();
  await upload(page, 'Datei wählen', 'artikel.csv', file('teuer'));
  await expect(seen(page, /^Kein Text in der gewählten Kodierung/).first()).toBeVisible();
  await choose(page, 'Zeichenkodierung', 'Westeuropäisch (Windows-1252)');
  await expect(seen(page, 'Dübel – grün')).toBeVisible();
  await choose(page, 'Listenpreis', /^Abgabe/);
  await expect(seen(page, 'Zeile 3, Spalte Abgabe, „teuer“')).toBeVisible();
  await expect(seen(page, 'Muss eine Zahl sein')).toBeVisible();
  const start = button(page, 'Import starten');
  await expect(start).toBeDisabled();
  await seen(page, 'artikel.csv').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'import-problems');

  await upload(page, 'Neu wählen', 'artikel.csv', file('1.234,50 \x80'));
  await expect(seen(page, '2 neu, 0 geändert, 0 unverändert')).toBeVisible();
  await start.click();
  await expect(seen(page, 'Import abgeschlossen')).toBeVisible();
  await button(page, 'Fertig').click();
  await expect(seen(page, /^1\.234,50\s€$/)).toBeVisible();

  await page.goto(`/app/account/customers/${customer.id}/prices`);
  await button(page, 'Importieren').click();
  await upload(page, 'Datei wählen', 'preise.csv', Buffer.from('Artikelnummer;Preis\n0042;7,90'));
  await start.click();
  await button(page, 'Fertig').click();
  await button(page, /^Dübel/).click();
  await expect(field(page, 'Vertragspreis')).toHaveValue('7,90');
  await fillIn(page, { Vertragspreis: '7,125', 'Gültig ab': inDays(3), 'Gültig bis': inDays(2) });
  await button(page, 'Speichern').click();
  await expect(seen(page, 'Darf nicht vor dem Startdatum liegen')).toBeVisible();
  await expectAccessible(page, 'price');
  await fillIn(page, { 'Gültig bis': inDays(30) });
  await button(page, 'Speichern').click();
  await expect(button(page, /^Dübel/)).toHaveText([/7,125\s€.*Künftig/]);
  await expectAccessible(page, 'price-list');

  await button(page, /^Dübel/).click();
  await button(page, 'Löschen').click();
  await expect(seen(page, 'Diesen Preis für 0042 löschen?')).toBeVisible();
  await button(page, 'Löschen').click();
  await expect(seen(page, 'Noch keine Vertragspreise')).toBeVisible();
});
