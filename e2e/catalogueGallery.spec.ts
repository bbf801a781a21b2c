import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { button } from './support/screen';

test('the gallery turns by a swipe and by its buttons', async ({
  page,
  openAs,
  staff,
  customer,
}) => {
  const { id } = await staff.addProduct();
  for (const background of ['teal', 'orange', 'navy']) {
    const picture = sharp({ create: { width: 64, height: 64, channels: 3, background } });
    await staff.call('addProductImage', { params: { id }, file: await picture.png().toBuffer() });
  }
  await openAs(customer.buyer, `catalogue/${id}`);
  const image = (number: number) => page.getByRole('img', { name: `Image ${number} of 3` });
  await expect(button(page, 'Previous image')).toBeDisabled();

  const { x, y, width, height } = (await page.getByTestId('gallery').boundingBox())!;
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(image(2)).toBeInViewport({ ratio: 0.95 });

  await button(page, 'Next image').click();
  await expect(image(3)).toBeInViewport({ ratio: 0.95 });
  await expect(button(page, 'Next image')).toBeDisabled();
});
