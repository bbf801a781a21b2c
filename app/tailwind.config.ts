import nativewind from 'nativewind/preset';
import { palettes } from './src/theme/colours';
import { fonts } from './src/theme/fonts';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` names a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      fontFamily: fonts,
      colors: Object.fromEntries(
        Object.keys(palettes.light).map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
  },
};
