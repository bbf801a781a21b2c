import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { HiddenContext } from '../context/HiddenContext';
import { ThemeScope } from '../context/ThemeContext';
import { ToastOutlet } from '../context/ToastContext';
import { useIsTyping } from '../hooks/useIsTyping';
import { useIsWide } from '../hooks/useIsWide';
import { isSecondTap } from '../utils/isSecondTap';
import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { SectionTitle } from './SectionTitle';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's back. */
  onClose: () => void;
  /** Scrolls, with 16 points between children. Unmounted while the sheet is closed. */
  children?: ReactNode;
  /** Stays in view above the body. */
  header?: ReactNode;
  /** Stays in view below the body and above the keyboard. */
  footer?: ReactNode;
  /** A quiet button beside the title. */
  action?: Action;
  /** Keeps its full height, for content that grows and shrinks as the user types. */
  tall?: boolean;
  bodyRef?: Ref<ScrollView>;
  /** Called once it has slid in. */
  onOpened?: () => void;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { width: '100%', maxWidth: 640, flexShrink: 1 },
  dialog: { width: 560, flexShrink: 1 },
  tall: { height: 720 },
});

function useSlideIn(distance: number, onOpened?: () => void): Animated.Value {
  const [offset] = useState(() => new Animated.Value(distance));
  const onArrived = useEffectEvent(() => onOpened?.());
  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start(({ finished }) => finished && onArrived());
    return () => slide.stop();
  }, [offset]);
  return offset;
}

function Panel({
  title,
  onClose,
  children,
  header,
  footer,
  action,
  tall,
  bodyRef,
  onOpened,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  // A phone on its side has no room for margins above its keyboard.
  const isTyping = useIsTyping();
  const margin = isTyping ? 4 : 48;
  const paddingBottom = wide ? margin : 0;
  const translateY = useSlideIn(wide ? 16 : 320, onOpened);
  return (
    <View
      className={`flex-1 items-center bg-black/60 ${wide ? 'justify-center' : 'justify-end'}`}
      style={{
        paddingTop: insets.top + margin,
        paddingBottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {/* Not a Pressable, which a browser would focus: the close button serves keyboards. */}
      <View
        aria-hidden
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => isSecondTap(event) || onClose()}
      />
      <Animated.View
        style={[
          wide ? styles.dialog : styles.sheet,
          tall && styles.tall,
          { transform: [{ translateY }] },
        ]}
      >
        <View
          className={twMerge('shrink grow bg-card', wide ? 'rounded-3xl pt-3' : 'rounded-t-[30px]')}
          style={!wide && !isTyping && { paddingBottom: insets.bottom }}
          onAccessibilityEscape={onClose}
        >
          {!wide && <View className="mt-3 h-1.5 w-11 self-center rounded-full bg-muted/40" />}
          <SectionTitle
            title={title}
            className="py-1 pl-5 pr-2"
            trailing={
              <View className="flex-row">
                {action && <Button variant="quiet" compact {...action} />}
                <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
              </View>
            }
          />
          {header ? <View className="px-5 pb-2">{header}</View> : null}
          <ScrollView
            ref={bodyRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5 pt-1"
          >
            {children}
          </ScrollView>
          {footer ? (
            <View className="gap-2 border-t border-line px-5 pb-4 pt-3">{footer}</View>
          ) : null}
        </View>
      </Animated.View>
    </View>
  );
}

/** Lets a sheet tell the one that it was opened from that it covers it. */
const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

function OpenSheet(props: SheetProps): ReactElement {
  const [covered, setCovered] = useState(false);
  const cover = useContext(CoverContext);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={props.title}
      // Only a browser leaves a covered modal within reach of a screen reader.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={() => props.onClose()}
    >
      <ThemeScope>
        <GestureHandlerRootView style={styles.fill}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <CoverContext value={setCovered}>
              <Panel {...props} />
            </CoverContext>
          </KeyboardAvoidingView>
          <ToastOutlet />
        </GestureHandlerRootView>
      </ThemeScope>
    </Modal>
  );
}

/** Slides up on a phone and is a centred dialog on a tablet. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A browser's Back or a link can lead to another tab, which a modal would go on covering.
  const isHidden = useContext(HiddenContext);
  return props.visible && !isHidden ? <OpenSheet {...props} /> : null;
}
