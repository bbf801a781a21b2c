import type { Settings } from '../settings';
import { backUp, restore } from './backup';
import { demo } from './demo';
import { printResetLink } from './resetLink';
import { serve } from './serve';

export interface Command {
  /** The name of its one argument, if it takes one. */
  argument?: string;
  summary: string;
  run(settings: Settings, argument: string): Promise<void>;
}

export const commands = new Map<string, Command>([
  ['serve', { summary: 'Serve the API and the app. Prints a set-up link at first', run: serve }],
  ['demo', { summary: 'Serve sample data on loopback, and print its sign-ins', run: demo }],
  [
    'backup',
    { argument: '<file>', summary: 'Write a backup, even while the server runs', run: backUp },
  ],
  [
    'restore',
    { argument: '<file>', summary: 'Load a backup into an empty database', run: restore },
  ],
  [
    'reset-link',
    { argument: '<email>', summary: 'Print a link that sets a new password', run: printResetLink },
  ],
]);
