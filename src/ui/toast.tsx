import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from './Notice';
import { SPACING } from './tokens';

interface Toast {
  title: string;
  message?: string;
  isSuccess?: boolean;
}

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns the function that shows a brief warning or, with `isSuccess`, a confirmation. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

/** Returns a function that runs a database write, reports a failure, and returns its success. */
export function useTryWrite(): (write: () => void) => boolean {
  const showToast = useShowToast();
  return (write) => {
    try {
      write();
      return true;
    } catch {
      showToast({
        title: "Couldn't save that",
        message: 'Your phone may be out of storage. Free some space and try again.',
      });
      return false;
    }
  };
}

export function ToastHost(): ReactElement | null {
  const toast = use(ToastContext);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <Animated.View entering={FadeInUp} style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Notice
        title={toast.title}
        message={toast.message}
        fill="floating"
        {...(toast.isSuccess && { icon: CircleCheck, tone: 'success' })}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
});
