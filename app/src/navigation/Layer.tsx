import { type ReactElement, type ReactNode, useContext } from 'react';
import { View, type ViewStyle } from 'react-native';
import { HiddenContext } from '../context/HiddenContext';

interface LayerProps {
  hidden: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fills its parent. Hidden, it keeps its state and scroll position, but nothing can reach it. */
export function Layer({ hidden, style, children }: LayerProps): ReactElement {
  const isInHidden = useContext(HiddenContext);
  return (
    <View
      aria-hidden={hidden}
      pointerEvents={hidden ? 'none' : 'auto'}
      collapsable={false}
      className={`absolute inset-0 ${hidden ? 'opacity-0 web:invisible' : 'opacity-100'}`}
      style={style}
    >
      <HiddenContext value={hidden || isInHidden}>{children}</HiddenContext>
    </View>
  );
}
