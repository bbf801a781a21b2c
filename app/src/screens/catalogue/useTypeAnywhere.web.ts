import { type RefObject, useEffect } from 'react';
import type { TextInput } from 'react-native';

/** A letter or digit that is typed outside any field starts a new search, so a scanner needs no click. */
export function useTypeAnywhere(box: RefObject<TextInput | null>): void {
  useEffect(() => {
    function startSearch({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
      if (ctrlKey || metaKey || altKey || !/^[\p{L}\p{N}]$/u.test(key)) return;
      if ((target as Element).closest('input, textarea, select, [aria-modal]')) return;
      // A hidden box, behind a product or in another tab, takes no focus.
      const input = box.current as unknown as HTMLInputElement | null;
      input?.focus();
      if (document.activeElement === input) input?.select();
    }
    document.addEventListener('keydown', startSearch, true);
    return () => document.removeEventListener('keydown', startSearch, true);
  }, [box]);
}
