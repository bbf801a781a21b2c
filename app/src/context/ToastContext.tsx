import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastMessage } from '../components/Toast';

const SHORT_MS = 4000;
const LONG_MS = 8000;

/** Shows a message in place of the last one. Its tone is `good` unless given. */
type ShowToast = (message: string, options?: Omit<ToastMessage, 'message'>) => void;

interface Outlets {
  toast: ReactNode;
  topmost: string | undefined;
  register: (id: string) => () => void;
}

const ShowContext = createContext<ShowToast>(() => {
  throw new Error('useToast needs a ToastProvider above it');
});
const OutletContext = createContext<Outlets | null>(null);

export function useToast(): ShowToast {
  return useContext(ShowContext);
}

export function useIsToastShown(): boolean {
  return Boolean(useContext(OutletContext)?.toast);
}

/** A modal covers everything drawn outside it, so the topmost one shows the toast itself. */
export function ToastOutlet(): ReactNode {
  const id = useId();
  const { toast, topmost, register } = useContext(OutletContext) ?? {};
  useEffect(() => register?.(id), [register, id]);
  return topmost === id ? toast : null;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [current, setCurrent] = useState<ToastMessage | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const show = useCallback<ShowToast>((message, options) => {
    setCurrent({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const register = useCallback((id: string) => {
    setOutletIds(ids => [...ids, id]);
    return () => setOutletIds(ids => ids.filter(other => other !== id));
  }, []);

  useEffect(() => {
    if (!current) {
      return;
    }
    const needsAttention = current.action || current.tone === 'bad' || current.tone === 'warning';
    const timer = setTimeout(() => setCurrent(null), needsAttention ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [current]);

  const outlets = useMemo(
    () => ({
      toast: current && <Toast {...current} onDismiss={() => setCurrent(null)} />,
      topmost: outletIds.at(-1),
      register,
    }),
    [current, outletIds, register],
  );

  return (
    <ShowContext value={show}>
      <OutletContext value={outlets}>
        {children}
        {outlets.topmost === undefined && outlets.toast}
      </OutletContext>
    </ShowContext>
  );
}
