import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER } from '../theme/layout';
import { Toast } from './Toast';
import { ToastContext, type ToastController, type ToastOptions } from './ToastContext';

const TOAST_MARGIN = 12;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const nextToastIdRef = useRef(0);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: options => setToast({ id: nextToastIdRef.current++, options }),
      hideToast: () => setToast(null),
      setBottomOffset,
    }),
    [],
  );

  return (
    <ToastContext value={controller}>
      <View className="flex-1">
        {children}
        {toast && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={{
              position: 'absolute',
              left: SCREEN_GUTTER,
              right: SCREEN_GUTTER,
              bottom: bottomOffset + TOAST_MARGIN,
            }}
          >
            <Toast key={toast.id} {...toast.options} onDismiss={controller.hideToast} />
          </KeyboardStickyView>
        )}
      </View>
    </ToastContext>
  );
}
