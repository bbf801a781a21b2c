import { randomUUID } from 'node:crypto';
import type { Category } from '@b2b/domain';
import { siblingKey } from '../catalogue/categoryTree';

/** Finds the category at the end of a path of names, and plans those that are missing. */
export class CategoryPaths {
  /** Parents come before their children. */
  readonly missing: Category[] = [];
  private readonly ids: Map<string, string>;

  constructor(existing: readonly Category[]) {
    this.ids = new Map(existing.map(({ id, name, parentId }) => [siblingKey(parentId, name), id]));
  }

  idOf(path: readonly string[]): string | null {
    return path.reduce<string | null>((parentId, name) => this.childOf(parentId, name), null);
  }

  private childOf(parentId: string | null, name: string): string {
    const key = siblingKey(parentId, name);
    let id = this.ids.get(key);
    if (id === undefined) {
      id = randomUUID();
      this.ids.set(key, id);
      this.missing.push({ id, name, parentId });
    }
    return id;
  }
}
