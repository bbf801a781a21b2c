import { randomUUID } from 'node:crypto';
import { limits } from '@b2b/domain';
import sharp from 'sharp';
import type { Queryable, Transaction } from '../database/types';
import { found, Refusal } from '../http/refusal';

const FULL_PIXELS = 1600;
const THUMBNAIL_PIXELS = 240;

export interface EncodedImage {
  full: Buffer;
  thumbnail: Buffer;
}

// Photographs only: the other loaders, SVG's above all, are attack surface that nobody needs.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(kind => `VipsForeignLoad${kind}Buffer`),
});

/** Turns an upload upright and re-encodes it, which also drops its metadata. */
export async function encodeImage(upload: Buffer): Promise<EncodedImage> {
  const shrink = (source: Buffer, pixels: number): Promise<Buffer> =>
    sharp(source, { limitInputPixels: limits.imagePixels, autoOrient: true })
      .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  try {
    const full = await shrink(upload, FULL_PIXELS);
    return { full, thumbnail: await shrink(full, THUMBNAIL_PIXELS) };
  } catch {
    throw new Refusal('image_unreadable');
  }
}

export async function readImage(
  { query }: Queryable,
  id: string,
  size: keyof EncodedImage,
): Promise<Buffer> {
  const image = await query
    .selectFrom('images')
    .select(size)
    .where('id', '=', id)
    .executeTakeFirst();
  return found(image)[size];
}

function listImages(
  { query }: Queryable,
  productId: string,
): Promise<{ id: string; position: number }[]> {
  return query
    .selectFrom('images')
    .select(['id', 'position'])
    .where('productId', '=', productId)
    .orderBy('position')
    .execute();
}

export async function readImageIds(db: Queryable, productId: string): Promise<string[]> {
  return (await listImages(db, productId)).map(image => image.id);
}

async function setCover(
  tx: Transaction,
  productId: string,
  coverImageId: string | null,
): Promise<void> {
  const setting = tx.query
    .updateTable('products')
    .set({ coverImageId })
    .where('id', '=', productId);
  found(await setting.returning('id').executeTakeFirst());
  tx.publish({ type: 'products_changed', productIds: [productId] });
}

export async function addImage(
  tx: Transaction,
  productId: string,
  image: EncodedImage,
): Promise<void> {
  tx.lock('products', [productId]);
  const earlier = await listImages(tx, productId);
  if (earlier.length >= limits.imagesPerProduct) {
    throw new Refusal('too_many_images', { limit: limits.imagesPerProduct });
  }
  const id = randomUUID();
  if (earlier.length === 0) await setCover(tx, productId, id);
  const position = (earlier.at(-1)?.position ?? 0) + 1;
  await tx.query
    .insertInto('images')
    .values({ id, productId, position, ...image })
    .execute();
}

export async function deleteImage(
  tx: Transaction,
  productId: string,
  imageId: string,
): Promise<void> {
  tx.lock('products', [productId]);
  const ids = await readImageIds(tx, productId);
  if (!ids.includes(imageId)) throw new Refusal('not_found');
  await tx.query.deleteFrom('images').where('id', '=', imageId).execute();
  await setCover(tx, productId, ids.find(id => id !== imageId) ?? null);
}
