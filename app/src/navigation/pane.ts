import { useNavigationState } from '@react-navigation/native';
import { createContext } from 'react';

interface Pane {
  side: 'list' | 'detail';
  folded: boolean;
  setFolded: (folded: boolean) => void;
}

/** Where a screen stands while list and detail are side by side, and otherwise null. */
export const PaneContext = createContext<Pane | null>(null);

/** For a list to mark its open row: the first detail's screen name and `id` param. */
export function useSelection(): { name?: string; id?: string } {
  const detail = useNavigationState(state => state.routes.at(1));
  return { name: detail?.name, id: (detail?.params as { id?: string } | undefined)?.id };
}
