import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { iconSubset } from './web/iconSubset.mjs';

const here = file => path.join(import.meta.dirname, file);

export default defineConfig({
  root: here('.'),
  base: '/app/',
  plugins: [
    iconSubset(here('src')),
    rnw({
      jsxImportSource: 'nativewind',
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  css: { postcss: { plugins: [tailwindcss(here('tailwind.config.ts'))] } },
  build: { outDir: here('../dist/web'), emptyOutDir: true, chunkSizeWarningLimit: 2500 },
});
