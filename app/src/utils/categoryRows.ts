import type { Category, CategoryNode } from '@b2b/domain';

interface CategoryRow extends Category {
  /** The categories that it is in, outermost first. */
  above: CategoryNode[];
  /** "Tools › Drills" */
  path: string;
}

/** The tree as a list, each category followed by those inside it. */
export function categoryRows(nodes: CategoryNode[], above: CategoryNode[] = []): CategoryRow[] {
  return nodes.flatMap(node => {
    const line = [...above, node];
    const path = line.map(({ name }) => name).join(' › ');
    const row = { id: node.id, name: node.name, parentId: above.at(-1)?.id ?? null, above, path };
    return [row, ...categoryRows(node.children, line)];
  });
}
