import { createContext } from 'react';

/** True inside a tab or pane that is kept mounted out of sight. */
export const HiddenContext = createContext(false);
