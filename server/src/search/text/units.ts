export interface Unit {
  base: string;
  /** How many of the base unit it is. */
  factor: number;
}

const unitTable: [base: string, factor: number, spellings: string][] = [
  ['in', 1, `" '' in ins inch inches inche zoll`],
  ['in', 12, `' ft foot feet feets`],
  ['yd', 1, 'yd yds yard yards'],
  ['mm', 1, 'mm millimeter millimeters millimetre millimetres'],
  ['mm', 10, 'cm centimeter centimeters centimetre centimetres zentimeter'],
  ['mm', 1000, 'm mtr meter meters metre metres'],
  ['ml', 1, 'ml milliliter milliliters millilitre millilitres'],
  ['ml', 10, 'cl'],
  ['ml', 1000, 'l lt ltr liter liters litre litres'],
  ['gal', 1, 'gal gals gallon gallons galon'],
  ['qt', 1, 'qt qts quart quarts'],
  ['oz', 1, 'oz ounce ounces'],
  ['lb', 1, 'lb lbs pound pounds'],
  ['g', 1, 'g gr gram grams gramm'],
  ['g', 1000, 'kg kilo kilos kilogram kilograms kilogramm'],
  ['ton', 1, 'ton tons tonne tonnes'],
  ['v', 1, 'v volt volts vac vdc'],
  ['w', 1, 'w watt watts wat'],
  ['w', 1000, 'kw kilowatt kilowatts'],
  ['a', 1, 'a amp amps ampere amperes'],
  ['mah', 1, 'mah'],
  ['mah', 1000, 'ah'],
  ['ohm', 1, 'ω ohm ohms'],
  ['ohm', 1000, 'kω kohm kohms'],
  ['pf', 1, 'pf'],
  ['pf', 1000, 'nf'],
  ['pf', 1_000_000, 'uf'],
  ['hp', 1, 'hp horsepower'],
  ['lm', 1, 'lm lumen lumens'],
  ['ga', 1, 'ga gauge guage gage awg'],
  ['deg', 1, '° deg degree degrees grad'],
  ['%', 1, '% percent prozent'],
  ['cu', 1, 'cu cubic cuft cf'],
  ['sq', 1, 'sq sqft'],
  ['pk', 1, 'pk pack packs pc pcs piece pieces ct count stk stuck'],
  ['gb', 1, 'gb gig gigabyte gigabytes'],
  ['tb', 1, 'tb terabyte terabytes'],
  ['mp', 1, 'mp megapixel megapixels'],
  ['btu', 1, 'btu btus'],
  ['psi', 1, 'psi'],
];

export const units = new Map<string, Unit>(
  unitTable.flatMap(([base, factor, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, { base, factor }] as const),
  ),
);

export const MILLIMETRE = units.get('mm') as Unit;
export const INCH = units.get('in') as Unit;

/** The value of "40", "0.75", "3/4" or "1-1/2". */
export function valueOf(number: string): number {
  const slash = number.indexOf('/');
  if (slash < 0) return Number(number);
  const dash = number.indexOf('-');
  const whole = dash < 0 ? 0 : Number(number.slice(0, dash));
  return whole + Number(number.slice(dash + 1, slash)) / Number(number.slice(slash + 1));
}

export const inInches = (feet: string): string => String(valueOf(feet) * 12);

const rounded = (value: number): number => Math.round(value * 1e6) / 1e6;

/** Keys stand for a size in any spelling. They match only whole, and this mark sets them apart. */
export const KEY_MARK = '=';

/** The same for "0,75 l" and "750ml". */
export function measureKey(number: string, { base, factor }: Unit): string {
  return `${KEY_MARK}${rounded(valueOf(number) * factor)}${base}`;
}

/** The same for "2x4" and "2 in. x 4 in.". */
export function pairKey(first: string, second: string): string {
  return `${KEY_MARK}${rounded(valueOf(first))}x${rounded(valueOf(second))}`;
}

const MEASURE = new RegExp(`^${KEY_MARK}([\\d.]+)(\\D+)$`);
/** Each band of sizes is this much above the last. */
const BAND = 1.04;

/** Names the band of near sizes that a measure's key is in, or the one `offset` bands from it. */
export function bandOf(key: string, offset = 0): string | undefined {
  const [, value, base] = MEASURE.exec(key) ?? [];
  return (
    base && `${KEY_MARK}${base} ${Math.round(Math.log(Number(value)) / Math.log(BAND)) + offset}`
  );
}
