import { useCallback } from 'react';
import { type AskedLine, linesAsked } from '../features/rfqDraft';
import { useOpen } from '../navigation/useOpen';
import { useAppDispatch } from './useStore';

/** Adds products or free-text items to the RFQ draft, and opens New RFQ. */
export function useRequestQuote(): (lines: AskedLine[]) => void {
  const dispatch = useAppDispatch();
  const open = useOpen();
  return useCallback(
    lines => {
      dispatch(linesAsked(lines));
      open.newRfq();
    },
    [dispatch, open],
  );
}
