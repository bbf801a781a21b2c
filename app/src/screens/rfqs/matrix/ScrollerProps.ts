import type { ReactNode, Ref } from 'react';
import type { Geometry } from './geometry';

export interface ScrollerHandle {
  showQuote: (index: number) => void;
  scrollDownTo: (y: number) => void;
}

/** Scrolls both ways and snaps to quotes. The header, the footer and what is `Pinned` stay put. */
export interface ScrollerProps {
  label: string;
  geometry: Geometry;
  quoteCount: number;
  rowCount: number;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  onScrollAcross: (x: number) => void;
  onScrollDown: (y: number) => void;
  ref: Ref<ScrollerHandle>;
}
