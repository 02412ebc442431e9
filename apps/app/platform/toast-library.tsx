import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export { toast, Toaster } from 'sonner-native';

/** The phone's toasts are swiped away, which needs a gesture root. */
export function ToastRoot({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>;
}
