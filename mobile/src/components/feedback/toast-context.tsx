import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';

import { durations } from '@/theme';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts. Only the last one, which is the topmost, draws the toast. */
  hostIds: string[];
  setHostIds: (update: (hostIds: string[]) => string[]) => void;
}

type ShowToast = Dispatch<SetStateAction<Toast | null>>;

export const ToastStateContext = createContext<ToastState | null>(null);
// Separate, so that showing a toast does not re-render its callers.
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), durations.toast);
    return () => clearTimeout(timeout);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={{ toast, hostIds, setHostIds }}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

/** The returned function shows a toast, or hides it when given null. */
export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}
