import { palettes, type Colour } from '../../src/theme/colours';
import { tones } from '../../src/theme/tones';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const levels = [first, second].map(hex => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairs = (texts: Colour[], grounds: Colour[]) =>
  texts.flatMap(text => grounds.map(ground => [text, ground]));

const tints = Object.values(tones).map(({ tint }) => tint.replace('bg-', '') as Colour);
const textOnGround = [
  ...pairs(['ink', 'muted', 'accent', 'good', 'warning', 'bad'], ['page', 'card']),
  ...pairs(['ink', 'muted', 'accent'], tints),
  ...pairs(['inverse'], ['primary', 'danger']),
  ...Object.values(tones).map(({ colour }, index) => [colour, tints[index]]),
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  const below = (least: number, checked: Colour[][]) =>
    checked.filter(([front, back]) => contrast(palette[front], palette[back]) < least);

  it('keeps text at a contrast of 4.5', () => {
    expect(below(4.5, textOnGround)).toEqual([]);
  });

  it('keeps the frame of a field at a contrast of 3', () => {
    expect(below(3, pairs(['field'], ['page', 'card']))).toEqual([]);
  });
});
