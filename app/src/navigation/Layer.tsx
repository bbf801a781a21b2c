import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

interface LayerProps {
  hidden: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fills its parent. Hidden, it keeps its state and scroll position, but nothing can reach it. */
export function Layer({ hidden, style, children }: LayerProps): ReactElement {
  return (
    <View
      aria-hidden={hidden}
      pointerEvents={hidden ? 'none' : 'auto'}
      collapsable={false}
      className={`absolute inset-0 ${hidden ? 'opacity-0 web:invisible' : 'opacity-100'}`}
      style={style}
    >
      {children}
    </View>
  );
}
