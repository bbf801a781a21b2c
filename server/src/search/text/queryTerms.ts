import { bareText, foldText, limits } from '@b2b/domain';
import { type Atom, type Chunk, isFractional, isSpelled, joinedText, readChunks } from './atoms';
import { detailWords, fillerWords, otherCountOf, spelledValueOf, variantWords } from './meaning';
import { inInches, measureKey, pairKey, units } from './units';

/** One way in which a product can match a term. `quality` is 1 for the best. */
export type Reading = { quality: number } & (
  | { match: 'part' | 'start' | 'whole' | 'partOfSku'; text: string }
  /** These atoms in a row, the last one perhaps unfinished. */
  | { match: 'phrase'; texts: string[] }
);

/** Something that a product must match, in any one of its readings. */
export interface Term {
  text: string;
  /** Only a word may be corrected. A filler is a word such as "for", or a unit. */
  kind: 'word' | 'letter' | 'filler' | 'number' | 'code';
  /** Whether it ends the phrase that names the product, as "bit" does in "drill bit for tile". */
  isHead: boolean;
  /** Whether it is a number with a unit, or one side of "2 x 4". */
  isSize: boolean;
  readings: Reading[];
}

export const countsAsWord = ({ kind }: Term): boolean => kind !== 'filler' && kind !== 'letter';

/** One typed word can hold several terms. Terms are told apart by the bits of an integer. */
const MAX_TERMS = 24;
const MAX_PHRASES = 2;
/** What a number is worth without the unit or the other side that was typed with it. */
const OUT_OF_SIZE = 0.55;
const ONE_SIDE = 0.8;
/** "12k" for 12,000. */
const IN_THOUSANDS = 0.7;

/** A semicolon, a comma outside a number, and the plural in "2x4s". */
const UNSPOKEN = /;|,(?!\d)|(?<!\d),|(?<=(?:^|\s)\d\d?x\d\d?)'?s(?!\S)/g;

const SPOKEN_FRACTION = /(?<=\d) (?:and|&) (?=\d\d?\/\d)/g;

type TermsByAtom = Map<Atom, Term>;

function newTerm(text: string, kind: Term['kind'], readings: Reading[]): Term {
  return { text, kind, isHead: false, isSize: false, readings };
}

function wordTerm({ text, kind }: Atom): Term {
  const isFiller = kind === 'unit' || fillerWords.has(text);
  const own = /^[a-z]$/.test(text) ? 'letter' : 'word';
  return newTerm(text, isFiller ? 'filler' : own, [{ match: 'part', text, quality: 1 }]);
}

function codeTerm(atoms: Atom[]): Term {
  const texts = atoms.filter(isSpelled).map(atom => atom.text);
  const text = texts.join('').replace(/[./-]/g, '');
  const readings: Reading[] = [{ match: 'part', text, quality: 1 }];
  if (texts.some(piece => !/^\d$/.test(piece))) {
    readings.push({ match: 'phrase', texts, quality: 1 });
  }
  if (atoms.every(atom => atom.kind === 'number')) {
    // The start of a fraction, such as "1-1" or "3/1".
    const written = atoms.map((atom, at) => (at > 0 ? atom.gap : '') + atom.text).join('');
    readings.push({ match: 'part', text: written, quality: 1 });
  }
  if (/^[1-9]\d{0,2}k$/.test(text) && !isFractional(atoms[0])) {
    readings.push({ match: 'whole', text: `${text.slice(0, -1)}000`, quality: IN_THOUSANDS });
  }
  return newTerm(text, 'code', readings);
}

function numberTerm(atoms: Atom[], at: number): Term {
  const { text } = atoms[at];
  const next = atoms[at + 1];
  if (atoms[at - 1]?.kind === 'letters') return codeTerm([atoms[at - 1], atoms[at]]);
  if (next?.kind === 'unit' && !`''"`.includes(next.text)) {
    // "1.5m" may be the start of "1.5mm". For a whole number, the joined text covers that.
    const phrase: Reading = { match: 'phrase', texts: [text, next.text], quality: 1 };
    return newTerm(text, 'number', isSpelled(next) && isFractional(atoms[at]) ? [phrase] : []);
  }
  const match = atoms.length === 1 ? 'part' : next ? 'whole' : 'start';
  return newTerm(text, 'number', [{ match, text, quality: 1 }]);
}

function termsOfChunk(chunk: Chunk, byAtom: TermsByAtom): Term[] {
  const { atoms, shape } = chunk;
  if (shape === 'code') return [codeTerm(atoms)];
  const terms: Term[] = [];
  atoms.forEach((atom, at) => {
    let term: Term;
    if (atom.kind === 'number') term = numberTerm(atoms, at);
    else if (shape === 'words' || (atom.kind === 'unit' && at === 0 && isSpelled(atom))) {
      term = wordTerm(atom);
    } else if (atom.kind === 'letters' && at > 0) {
      // Glued to a number it may be the end of a part number, and those are never corrected.
      term = { ...wordTerm(atom), kind: 'code' };
    } else return;
    byAtom.set(atom, term);
    terms.push(term);
  });
  const joined = joinedText(chunk);
  for (const term of terms) {
    if (joined && joined !== term.text)
      term.readings.push({ match: 'part', text: joined, quality: 1 });
  }
  return terms;
}

/** The size that "six inch" or "three quarter inch" spells, if its number ends at this atom. */
function spelledSizeAt(atoms: Atom[], at: number): { key: string; parts: Atom[] } | undefined {
  const value = spelledValueOf(atoms[at].text);
  const next = atoms[at + 1];
  // "Two in one" is no size.
  const unit = value && next && !fillerWords.has(next.text) && units.get(next.text);
  if (!unit) return undefined;
  const count = value < 1 ? spelledValueOf(atoms[at - 1]?.text) : undefined;
  const key = measureKey(String(value * (count ?? 1)), unit);
  return { key, parts: atoms.slice(count ? at - 1 : at, at + 2) };
}

/** Lets the terms of "12 feet" or "2 x 4" match by the size that they spell together. */
function addSizeReadings(atoms: Atom[], byAtom: TermsByAtom): void {
  const sized = new Map<Term, Reading[]>();
  const add = (text: string, quality: number, ...parts: Atom[]): void => {
    for (const part of parts) {
      const term = byAtom.get(part);
      if (term) sized.set(term, [...(sized.get(term) ?? []), { match: 'whole', text, quality }]);
    }
  };
  atoms.forEach((atom, at) => {
    const { text, unit, timesAfter } = atom;
    const parts = unit ? [atom, atoms[at + 1]] : [atom];
    const isSide = timesAfter !== undefined || atoms.some(other => other.timesAfter === atom);
    if (unit) add(measureKey(text, unit), isSide ? ONE_SIDE : 1, ...parts);
    const spelled = spelledSizeAt(atoms, at);
    if (spelled) add(spelled.key, 1, ...spelled.parts);
    if (timesAfter) {
      const before = atoms.slice(atoms.indexOf(timesAfter), at);
      add(pairKey(timesAfter.text, text), 1, ...before, ...parts);
      add(pairKey(text, timesAfter.text), ONE_SIDE, ...before, ...parts);
      // A board that is asked for in feet is often listed in inches.
      const first = timesAfter.timesAfter ? timesAfter.text : inInches(timesAfter.text);
      if (!unit) add(pairKey(first, inInches(text)), ONE_SIDE, ...before, ...parts);
    }
  });
  for (const [term, readings] of sized) {
    for (const reading of term.readings) reading.quality *= OUT_OF_SIZE;
    term.readings.push(...readings);
    term.isSize = true;
  }
}

/** Lets "screw driver" match "screwdriver", and "dn 50" match "DN50", as whole words. */
function addJoinedReadings(terms: Term[]): void {
  for (let at = 1; at < terms.length; at++) {
    const [first, second] = [terms[at - 1], terms[at]];
    const text = first.text + second.text;
    if (/^\d{1,4}$/.test(text) || /\d[./]/.test(text)) continue;
    const counted = otherCountOf(first.text);
    for (const joined of counted && second.kind === 'word'
      ? [text, counted + second.text]
      : [text]) {
      const reading: Reading = { match: 'whole', text: joined, quality: 1 };
      first.readings.push(reading);
      second.readings.push(reading);
    }
  }
}

function markHead(terms: Term[]): void {
  const detailAt = terms.findIndex((term, at) => at > 0 && detailWords.has(term.text));
  const head = terms
    .slice(0, detailAt < 0 ? undefined : detailAt)
    .findLast(term => term.kind === 'word' && !term.isSize && !variantWords.has(term.text));
  if (head) head.isHead = true;
}

/** A phrase is the dearest reading, and a query with more part numbers than this is a pasted name. */
function limitPhrases(terms: Term[]): void {
  const isPhrase = ({ match }: Reading): boolean => match === 'phrase';
  for (const term of terms.filter(each => each.readings.some(isPhrase)).slice(MAX_PHRASES)) {
    term.readings = term.readings.filter(reading => !isPhrase(reading));
  }
}

export interface ParsedQuery {
  typed: string;
  terms: Term[];
  /** The whole query without separators, as a SKU would stand in the dictionary. */
  bare: string;
  /** Whether it is one short size such as "1/2", whose bare form would be another number. */
  isShortSize: boolean;
}

export function parseQuery(typed: string): ParsedQuery {
  const counted = typed.split(/\s+/, limits.queryWords).join(' ');
  const chunks = readChunks(foldText(counted).replace(UNSPOKEN, ' ').replace(SPOKEN_FRACTION, ' '));
  const byAtom: TermsByAtom = new Map();
  const terms: Term[] = [];
  const atoms: Atom[] = [];
  for (const chunk of chunks) {
    for (const term of termsOfChunk(chunk, byAtom)) if (terms.length < MAX_TERMS) terms.push(term);
    for (const atom of chunk.atoms) atoms.push(atom);
  }
  addSizeReadings(atoms, byAtom);
  addJoinedReadings(terms);
  markHead(terms);
  limitPhrases(terms);
  const bare = bareText(typed);
  const isShortSize = bare.length <= 4 && atoms.length === 1 && isFractional(atoms[0]);
  if (
    /\d|.{4}/.test(bare) &&
    bare.length > 1 &&
    !isShortSize &&
    (terms.length > 1 || terms[0]?.text !== bare)
  ) {
    for (const term of terms) term.readings.push({ match: 'partOfSku', text: bare, quality: 1 });
  }
  // A word typed twice says no more than once, unless it belongs to a size.
  const distinct = terms.filter(
    (term, at) =>
      term.isSize || terms.findIndex(other => !other.isSize && other.text === term.text) === at,
  );
  return { typed, terms: distinct, bare, isShortSize };
}
