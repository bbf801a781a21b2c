import { z } from 'zod';
import { anyMember, type Endpoint, staff } from './endpoint';
import { idField, shortTextField } from './fields';
import { id, nothing } from './replies';

export interface CategoryNode {
  id: string;
  name: string;
  children: CategoryNode[];
}

const categoryNodeSchema: z.ZodType<CategoryNode> = z.object({
  id,
  name: z.string(),
  get children() {
    return z.array(categoryNodeSchema);
  },
});

const categorySchema = z.object({ id, name: z.string(), parentId: id.nullable() });
export type Category = z.infer<typeof categorySchema>;

const categoryBody = z.object({ name: shortTextField, parentId: idField.nullish() });

export const categoryEndpoints = {
  listCategories: {
    summary: 'The category tree',
    method: 'GET',
    path: '/categories',
    access: anyMember,
    reply: z.object({ items: z.array(categoryNodeSchema) }),
  },
  createCategory: {
    summary: 'Creates a category',
    method: 'POST',
    path: '/categories',
    access: staff,
    body: categoryBody,
    reply: categorySchema,
  },
  updateCategory: {
    summary: 'Renames or moves a category',
    method: 'PATCH',
    path: '/categories/:id',
    access: staff,
    body: categoryBody.partial(),
    reply: categorySchema,
  },
  deleteCategory: {
    summary: 'Deletes an empty category',
    method: 'DELETE',
    path: '/categories/:id',
    access: staff,
    reply: nothing,
  },
} as const satisfies Record<string, Endpoint>;
