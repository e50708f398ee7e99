import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastProps } from './Toast';

const TOAST_DURATIONS_MS = { success: 3000, danger: 6000 };

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const ToastContext = createContext<ShowToast | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timeoutId = setTimeout(
      () => setToast(null),
      TOAST_DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
