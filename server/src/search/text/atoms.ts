import { type Unit, units } from './units';

/** The smallest piece of folded text: a run of letters, a number, or a sign such as `"`. */
export interface Atom {
  text: string;
  kind: 'letters' | 'number' | 'sign' | 'unit' | 'times';
  /** What stands between the previous atom and this one. */
  gap: string;
  /** On a number: the unit that follows it. */
  unit: Unit | undefined;
  /** On a number: the one before it in a size such as "2 x 4". */
  timesAfter: Atom | undefined;
  /** On a number: whether it is the 8 of "M8". */
  isThread: boolean;
}

const FRACTION = String.raw`(?:1/2|[12]/3|[13]/4|[1357]/8|\d\d?/(?:16|32|64))(?!\d)`;
const NUMBER = [
  String.raw`(?:\d{1,3}-|(?<![\p{L}#/.-])\d )?${FRACTION}`,
  String.raw`[1-9]\d{0,2}(?:,\d{3})+(?!\d)`,
  String.raw`\d+(?:[.,]\d+)?`,
  String.raw`(?<![\p{L}\d.])\.\d+`,
].join('|');
const LETTERS = String.raw`[\p{L}\p{M}]+(?:'(?!x\d)\p{L}+)*`;
const ATOM = new RegExp(String.raw`(${NUMBER})|(${LETTERS}|[^\P{N}\d]+)|''|["'%°*&+]`, 'gu');
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+$/;
const TIMES = new Set(['x', '*', 'by']);
/** As in "24 in. W x 30 in. H". */
const SIDES = new Set(['w', 'h', 'd', 'l', 't', 'wide', 'high', 'deep', 'long', 'thick', 'dia']);

function plainNumber(written: string): string {
  if (!/\D/.test(written)) return written;
  if (THOUSANDS.test(written)) return written.replaceAll(',', '');
  return written.replace(' ', '-').replace(',', '.').replace(/^\./, '0.');
}

function newAtom(text: string, kind: Atom['kind'], gap: string): Atom {
  return { text, kind, gap, unit: undefined, timesAfter: undefined, isThread: false };
}

export function splitAtoms(folded: string): Atom[] {
  const atoms: Atom[] = [];
  let end = 0;
  ATOM.lastIndex = 0;
  for (let match = ATOM.exec(folded); match; match = ATOM.exec(folded)) {
    const [text, number, letters] = match;
    const gap = end === 0 ? ' ' : folded.slice(end, match.index);
    end = ATOM.lastIndex;
    if (number) atoms.push(newAtom(plainNumber(text), 'number', gap));
    else if (!letters) atoms.push(newAtom(text, 'sign', gap));
    else if (
      text.endsWith('x') &&
      atoms.at(-1)?.kind === 'number' &&
      units.has(text.slice(0, -1))
    ) {
      // The middle of "2ftx4ft".
      atoms.push(newAtom(text.slice(0, -1), 'letters', gap), newAtom('x', 'letters', ''));
    } else
      atoms.push(newAtom(text.includes("'") ? text.replaceAll("'", '') : text, 'letters', gap));
  }
  return atoms;
}

/** Whether a number continues a part number, as 5 does in "CL5A", and so is no size. */
function continuesCode(atoms: Atom[], at: number): boolean {
  const before = atoms[at - 1];
  return atoms[at].gap === '' && before.kind === 'letters' && before.text !== 'm';
}

function markSizes(atoms: Atom[]): void {
  for (let at = 0; at < atoms.length - 1; at++) {
    const number = atoms[at];
    if (number.kind !== 'number' || continuesCode(atoms, at)) continue;
    number.isThread = number.gap === '' && atoms[at - 1].text === 'm';
    let next = at + 1;
    number.unit = units.get(atoms[next].text);
    if (number.unit) atoms[next++].kind = 'unit';
    if (SIDES.has(atoms[next]?.text)) next++;
    const side = atoms[next + 1];
    if (TIMES.has(atoms[next]?.text) && side?.kind === 'number' && side.gap !== '-') {
      atoms[next].kind = 'times';
      side.timesAfter = number;
    }
  }
}

/** A run of atoms with no space in it: a word as it was typed. */
export interface Chunk {
  atoms: Atom[];
  /** "heavy-duty" is words, "3/4in" and "m8x40" are sizes, "ab-100" and "t-shirt" are codes. */
  shape: 'words' | 'size' | 'code';
}

export const isFractional = ({ text }: Atom): boolean => text.includes('.') || text.includes('/');

function fitsSize(atom: Atom, at: number, atoms: Atom[]): boolean {
  const before = atoms[at - 1];
  if (atom.kind === 'letters') {
    if (at === 0) return atom.text === 'm' && atoms[1].kind === 'number';
    return atom.text.length > 2 && at === atoms.length - 1;
  }
  if (atom.kind !== 'number' || !before || before.kind === 'times') return true;
  if (before.kind === 'number') return isFractional(before) || isFractional(atom);
  return before.kind === 'letters' || atom.gap !== '';
}

function shapeOf(atoms: Atom[]): Chunk['shape'] {
  if (atoms.length === 1) return atoms[0].kind === 'letters' ? 'words' : 'size';
  if (atoms.every(atom => atom.kind === 'letters' && atom.text.length > 1)) return 'words';
  return atoms.every(fitsSize) ? 'size' : 'code';
}

/** Products and queries are both read by this, so that equal text gives equal pieces. */
export function readChunks(folded: string): Chunk[] {
  const atoms = splitAtoms(folded);
  markSizes(atoms);
  const runs: Atom[][] = [];
  let gap = '';
  for (const atom of atoms) {
    gap += atom.gap;
    // A sign that is neither a unit nor "times" is just a separator.
    if (atom.kind === 'sign') gap += atom.text;
    else {
      atom.gap = gap;
      if (gap === ' ' || /\s/.test(gap)) runs.push([atom]);
      else runs[runs.length - 1].push(atom);
      gap = '';
    }
  }
  return runs.map(run => ({ atoms: run, shape: shapeOf(run) }));
}

/** Whether the atom is spelled with letters or digits, unlike the `"` of `1/2"`. */
export const isSpelled = ({ text }: Atom): boolean => !`''"%°*`.includes(text);

/**
 * The chunk without separators, where that differs from its atoms: "ab100" for "ab-100".
 * Short sizes have none, or "1/2" would turn into 12.
 */
export function joinedText({ atoms, shape }: Chunk): string | undefined {
  const fractional = atoms.some(isFractional);
  if (atoms.length === 1 && !fractional) return undefined;
  const spelled = atoms.filter(isSpelled);
  const joined = spelled.map(atom => atom.text).join('');
  if (!fractional) return spelled.length > 1 ? joined : undefined;
  const bare = joined.replace(/[./-]/g, '');
  return shape === 'size' && bare.replace(/\D/g, '').length <= 4 ? undefined : bare;
}
