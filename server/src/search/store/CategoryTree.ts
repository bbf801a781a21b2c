import { type Category } from '@b2b/domain';
import { sortNameOf } from './NameOrder';

export interface CategoryNode extends Category {
  /** Its number in the index, which it keeps for good. */
  code: number;
  /** From the top down to itself. */
  path: CategoryNode[];
  pathNames: string[];
  children: CategoryNode[];
}

const pathText = (node: CategoryNode | undefined): string | undefined => node?.pathNames.join('\n');

export class CategoryTree {
  /** By code. Code 0 stands for no category. */
  nodes: (CategoryNode | undefined)[] = [undefined];
  /** By code. */
  readonly idsJson = ['null'];
  /** Each category's code and then its parent's, children first: the order in which counts add up. */
  upwardLinks = new Int32Array(0);
  /** By the parent's code: its children's codes, in the order of their names. */
  levels = new Map<number, Int32Array>();
  private readonly codes = new Map<string, number>();

  /** Takes the whole tree, and returns the codes of the categories whose path now reads otherwise. */
  replace(rows: readonly Category[]): number[] {
    const before = this.nodes;
    const nodes = rows
      .map(({ id, name, parentId }): CategoryNode => {
        return { id, name, parentId, code: this.codeOf(id), path: [], pathNames: [], children: [] };
      })
      .map(node => ({ node, key: sortNameOf(node.name) }))
      .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
      .map(({ node }) => node);
    this.nodes = new Array(this.codes.size + 1).fill(undefined);
    for (const node of nodes) this.nodes[node.code] = node;
    const roots: CategoryNode[] = [];
    for (const node of nodes) (this.find(node.parentId)?.children ?? roots).push(node);
    this.link(roots);
    return nodes
      .filter(node => before[node.code] && pathText(before[node.code]) !== pathText(node))
      .map(node => node.code);
  }

  find(id: string | null): CategoryNode | undefined {
    return id === null ? undefined : this.nodes[this.codes.get(id) ?? 0];
  }

  /** By code: 1 for the category and its descendants. */
  subtreeOf(id: string): Uint8Array {
    const inside = new Uint8Array(this.nodes.length);
    const mark = (node: CategoryNode): void => {
      inside[node.code] = 1;
      node.children.forEach(mark);
    };
    const top = this.find(id);
    if (top) mark(top);
    return inside;
  }

  private link(roots: CategoryNode[]): void {
    const links: number[] = [];
    this.levels = new Map();
    const descend = (level: CategoryNode[], above: CategoryNode[]): void => {
      const parentCode = above.at(-1)?.code ?? 0;
      this.levels.set(
        parentCode,
        Int32Array.from(level, node => node.code),
      );
      for (const node of level) {
        node.path = [...above, node];
        node.pathNames = node.path.map(step => step.name);
        if (node.children.length > 0) descend(node.children, node.path);
        if (parentCode !== 0) links.push(node.code, parentCode);
      }
    };
    descend(roots, []);
    this.upwardLinks = Int32Array.from(links);
  }

  private codeOf(id: string): number {
    const code = this.codes.get(id) ?? this.codes.size + 1;
    this.codes.set(id, code);
    this.idsJson[code] = JSON.stringify(id);
    return code;
  }
}
