import { type FoundItem, skuKeyOf } from '@b2b/domain';
import { useRef, useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { useLazyProbeSearchQuery } from '../services/productApi';
import { queryOf } from './useProductSearch';

interface SearchKeysOptions {
  text: string;
  onChangeText: (text: string) => void;
  rows: readonly FoundItem[];
  onChoose: (item: FoundItem) => void;
  /** Hears the row that an arrow key has moved to. */
  onMove?: (index: number) => void;
  onSubmit?: () => void;
  includeArchived?: boolean;
}

interface SearchKeys {
  /** The row that Enter would choose. */
  activeId: string | undefined;
  boxProps: TextInputProps & { value: string; onChangeText: (text: string) => void };
}

/** Arrows, Enter and Escape for a search box, and with them a scanner that types a SKU and Enter. */
export function useSearchKeys(options: SearchKeysOptions): SearchKeys {
  const { text, rows, onChoose, onMove, onSubmit, includeArchived } = options;
  const [probe] = useLazyProbeSearchQuery();
  const [activeId, setActiveId] = useState<string>();
  const [allSelected, setAllSelected] = useState(false);
  const edits = useRef(0);
  const active = rows.findIndex(row => row.id === activeId);

  function onChangeText(typed: string): void {
    edits.current++;
    setActiveId(undefined);
    setAllSelected(false);
    options.onChangeText(typed);
  }

  function move(by: number): void {
    const index = Math.max(-1, Math.min(active + by, rows.length - 1));
    setActiveId(rows[index]?.id);
    if (index >= 0) onMove?.(index);
  }

  /** Asks afresh and without filters: Enter may come before any reply, and a SKU names one product. */
  async function productWithSku(): Promise<FoundItem | undefined> {
    const { data, isSuccess } = await probe({ query: { q: text, includeArchived, pageSize: 1 } });
    return isSuccess
      ? data.items.find(item => item.id === data.exactSkuId)
      : rows.find(row => skuKeyOf(row.sku) === skuKeyOf(text));
  }

  async function submit(): Promise<void> {
    if (active >= 0) return onChoose(rows[active]);
    if (Keyboard.isVisible()) Keyboard.dismiss();
    if (!queryOf(text)) return;
    onSubmit?.();
    // The next scan replaces this one.
    setAllSelected(!text.trim().includes(' '));
    const edit = ++edits.current;
    const product = await productWithSku();
    if (product && edit === edits.current) onChoose(product);
  }

  return {
    activeId,
    boxProps: {
      value: text,
      onChangeText,
      onSubmitEditing: submit,
      submitBehavior: 'submit',
      // What react-native-web reads in place of `submitBehavior`.
      blurOnSubmit: false,
      selection: allSelected ? { start: 0, end: text.length } : undefined,
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        if (selection.start === selection.end) setAllSelected(false);
      },
      onKeyPress: event => {
        const { key } = event.nativeEvent;
        if (key === 'ArrowDown' || key === 'ArrowUp') {
          event.preventDefault();
          move(key === 'ArrowDown' ? 1 : -1);
        } else if (key === 'Escape') {
          if (active >= 0) setActiveId(undefined);
          else onChangeText('');
        }
      },
    },
  };
}
