import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import type { ScrollerProps } from './ScrollerProps';

const Offset = createContext(new Animated.Value(0));

const styles = StyleSheet.create({ pinned: { zIndex: 1, flexDirection: 'row' } });

/** Moves against the sideways scroll, on the UI thread, and so stays at the left edge. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  const translateX = useContext(Offset);
  return (
    <Animated.View style={[styles.pinned, { transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

/** One sideways scroll holds the header, the rows and the footer, so they cannot drift apart. */
export function Scroller({
  ref,
  onScrollAcross,
  onScrollDown,
  ...table
}: ScrollerProps): ReactElement {
  const { quoteWidth, fullWidth } = table.geometry;
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const followScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: true,
        listener: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
          onScrollAcross(event.nativeEvent.contentOffset.x),
      }),
    [offset, onScrollAcross],
  );
  useImperativeHandle(ref, () => ({
    showQuote: index => across.current?.scrollTo({ x: index * quoteWidth }),
    scrollDownTo: y => down.current?.scrollTo({ y, animated: false }),
  }));

  return (
    <Offset value={offset}>
      <Animated.ScrollView
        ref={across}
        horizontal
        bounces={false}
        overScrollMode="never"
        decelerationRate="fast"
        snapToInterval={quoteWidth}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={1}
        onScroll={followScroll}
      >
        <View role="table" aria-label={table.label} style={{ width: fullWidth }}>
          {table.header}
          <ScrollView
            ref={down}
            testID="matrix-rows"
            nestedScrollEnabled
            className="flex-1"
            scrollEventThrottle={16}
            onScroll={event => onScrollDown(event.nativeEvent.contentOffset.y)}
          >
            {table.children}
          </ScrollView>
          {table.footer}
        </View>
      </Animated.ScrollView>
    </Offset>
  );
}
