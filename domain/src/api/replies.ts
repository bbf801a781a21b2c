import { z } from 'zod';

export const id = z.string();
export const money = z.string().regex(/^-?\d+\.\d{2,}$/);
export const rate = money;
export const day = z.iso.date();
export const instant = z.iso.datetime();
export const nothing = z.object({});

export interface Page<Item> {
  items: Item[];
  total: number;
  page: number;
  pageSize: number;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  total: z.ZodInt;
  page: z.ZodInt;
  pageSize: z.ZodInt;
}> {
  return z.object({ items: z.array(item), total: z.int(), page: z.int(), pageSize: z.int() });
}
