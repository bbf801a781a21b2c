import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** On a phone the box keeps its focus when something else is tapped, so a scanner still reaches it. */
export function useTypeAnywhere(_box: RefObject<TextInput | null>): void {}
