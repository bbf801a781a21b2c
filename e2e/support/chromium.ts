import { existsSync } from 'node:fs';
import path from 'node:path';

const chromiumOnPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder => ['chromium', 'chromium-browser'].map(name => path.join(folder, name)))
  .find(existsSync);

export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath };
