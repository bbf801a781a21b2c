import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const resolve = file =>
  createRequire(import.meta.url).resolve(
    `@react-native-vector-icons/material-design-icons/${file}`,
  );

/** Every quoted word in the source that names an icon, with its outlined twin. */
function glyphsNamedIn(folder) {
  const glyphs = JSON.parse(readFileSync(resolve('glyphmaps/MaterialDesignIcons.json'), 'utf8'));
  const names = readdirSync(folder, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(file =>
      readFileSync(path.join(folder, file), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g),
    )
    .flatMap(name => [name, `${name}-outline`])
    .filter(name => Object.hasOwn(glyphs, name));
  return Object.fromEntries(names.map(name => [name, glyphs[name]]));
}

/** Cuts the 1.3 MB icon font and its table of 7,000 names down to the icons that the app uses. */
export function iconSubset(sourceFolder) {
  const glyphs = glyphsNamedIn(sourceFolder);
  return {
    name: 'icon-subset',
    enforce: 'pre',
    load: id =>
      id.endsWith('/glyphmaps/MaterialDesignIcons.json') ? JSON.stringify(glyphs) : null,
    async transformIndexHtml() {
      const font = await subsetFont(
        readFileSync(resolve('fonts/MaterialDesignIcons.ttf')),
        String.fromCodePoint(...Object.values(glyphs)),
        { targetFormat: 'woff2', noLayoutClosure: true },
      );
      const source = `url(data:font/woff2;base64,${font.toString('base64')})`;
      const children = `@font-face{font-family:MaterialDesignIcons;src:${source}}`;
      return [{ tag: 'style', children, injectTo: 'head' }];
    },
  };
}
