import type { ReactNode } from 'react';
import { Toaster, ToastRoot } from '@/platform/toast-library';
import { fonts, radius, space, useColors } from './theme';

// Above the tab bar and a screen's footer, so that a toast never covers the main action.
const CLEAR_OF_FOOTER = 148;

export function Toasts({ children }: { children: ReactNode }) {
  const colors = useColors();
  const text = { color: colors.ground, fontFamily: fonts.regular, fontSize: 15 };
  const action = { color: colors.ink, fontFamily: fonts.strong, fontSize: 15 };
  // The two libraries share these props, except the ones for the phone's text and the web's offset.
  const props = {
    offset: CLEAR_OF_FOOTER,
    mobileOffset: { bottom: CLEAR_OF_FOOTER },
    toastOptions: {
      style: { ...text, backgroundColor: colors.ink, borderWidth: 0, borderRadius: radius.card },
      titleStyle: text,
      actionButtonStyle: {
        ...action,
        backgroundColor: colors.ground,
        height: 40,
        paddingLeft: space.lg,
        paddingRight: space.lg,
        borderRadius: radius.control,
      },
      actionButtonTextStyle: action,
    },
  };
  return (
    <ToastRoot>
      {children}
      <Toaster position="bottom-center" {...props} />
    </ToastRoot>
  );
}
