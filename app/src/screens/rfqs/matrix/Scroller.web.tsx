import { type ReactElement, type ReactNode, useImperativeHandle, useRef } from 'react';
import type { ScrollerProps } from './ScrollerProps';

export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <div className="sticky left-0 z-10 flex">{children}</div>;
}

/** A browser scrolls one box both ways, and keeps its sticky parts in place without any script. */
export function Scroller({
  ref,
  onScrollAcross,
  onScrollDown,
  ...table
}: ScrollerProps): ReactElement {
  const { itemWidth, quoteWidth, fullWidth } = table.geometry;
  const box = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    showQuote: index => box.current?.scrollTo({ left: index * quoteWidth, behavior: 'smooth' }),
    scrollDownTo: top => box.current?.scrollTo({ top }),
  }));

  return (
    <div
      ref={box}
      data-testid="matrix-rows"
      className="size-full snap-x snap-mandatory overflow-auto overscroll-x-none [overflow-anchor:none] [scrollbar-width:none]"
      onScroll={({ currentTarget }) => {
        onScrollAcross(currentTarget.scrollLeft);
        onScrollDown(currentTarget.scrollTop);
      }}
    >
      <div
        role="table"
        aria-label={table.label}
        aria-rowcount={table.rowCount}
        className="relative flex min-h-full flex-col"
        style={{ width: fullWidth }}
      >
        {Array.from({ length: table.quoteCount }, (_, index) => (
          <div
            key={index}
            className="pointer-events-none absolute inset-y-0 snap-start"
            style={{
              left: itemWidth + index * quoteWidth,
              width: quoteWidth,
              scrollMarginLeft: itemWidth,
            }}
          />
        ))}
        <div className="sticky top-0 z-20">{table.header}</div>
        <div className="isolate grow [&_button]:scroll-my-28">{table.children}</div>
        <div className="sticky bottom-0 z-20">{table.footer}</div>
      </div>
    </div>
  );
}
