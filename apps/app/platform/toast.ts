import { toast } from './toast-library';

const LONG_ENOUGH_TO_ACT = 8000;

export function showToast(message: string, action?: { label: string; onPress: () => void }): void {
  if (!action) return void toast(message);
  const id = toast(message, {
    duration: LONG_ENOUGH_TO_ACT,
    action: {
      label: action.label,
      onClick() {
        toast.dismiss(id);
        action.onPress();
      },
    },
  });
}

export function showErrorToast(message: string): void {
  toast.error(message, { duration: LONG_ENOUGH_TO_ACT });
}
