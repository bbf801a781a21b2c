import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

/** Fills its parent, and ends above the keyboard. */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  // KeyboardAvoidingView has to be told how far down the window it starts.
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      className="flex-1"
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
