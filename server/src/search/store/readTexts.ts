import { foldText } from '@b2b/domain';
import { readChunks } from '../text/atoms';
import {
  kindsIn,
  labelWords,
  nameWords,
  Place,
  type PlacedWord,
  skuWords,
} from '../text/productWords';
import { sortKeyOf } from './NameOrder';
import { tokenOf } from './packed';

// Both shapes are columns, which pass between threads far quicker than objects do.

export interface ProductTexts {
  names: string[];
  skus: string[];
  brands: string[];
  /** The names along each category's path. Products of one category share one list. */
  paths: (readonly string[])[];
}

export interface ReadTexts {
  /** Each distinct word once. The tokens number their words by this list. */
  words: string[];
  tokens: Int32Array;
  /** Where each product's tokens start, and last where they end. */
  starts: Int32Array;
  /** In typed words. */
  nameLengths: number[];
  sortKeys: string[];
}

function oncePerKey<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

/** The half of indexing that needs no index, so that any thread can do it. */
export function readTexts({ names, skus, brands, paths }: ProductTexts): ReadTexts {
  const words: string[] = [];
  const numberOf = oncePerKey((text: string) => words.push(text) - 1);
  const toToken = ({ text, place, isAtom }: PlacedWord): number =>
    tokenOf(numberOf(text), place, isAtom);
  const chunksOf = oncePerKey((label: string) => readChunks(foldText(label)));
  const readBrand = oncePerKey((brand: string) => ({
    tokens: brand ? labelWords(chunksOf(brand), Place.brand).map(toToken) : [],
    chunks: chunksOf(brand),
  }));
  const readPath = oncePerKey((path: readonly string[]) => ({
    tokens: path.flatMap(name => labelWords(chunksOf(name), Place.category).map(toToken)),
    kinds: kindsIn(chunksOf(path.at(-1) ?? '')),
  }));

  const tokens: number[] = [];
  const starts = new Int32Array(names.length + 1);
  const nameLengths = names.map((text, at) => {
    const path = readPath(paths[at]);
    const brand = readBrand(brands[at]);
    const name = nameWords(text, brand.chunks, path.kinds);
    for (const word of name.words) tokens.push(toToken(word));
    for (const token of brand.tokens) tokens.push(token);
    for (const token of path.tokens) tokens.push(token);
    for (const word of skuWords(skus[at])) tokens.push(toToken(word));
    starts[at + 1] = tokens.length;
    return name.length;
  });
  const sortKeys = names.map((name, at) => sortKeyOf(name, skus[at]));
  return { words, tokens: new Int32Array(tokens), starts, nameLengths, sortKeys };
}
