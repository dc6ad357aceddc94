import { createElement, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { ModalProps } from 'react-native';

/** Unlike the Jest preset's mock, and like iOS, calls `onDismiss` after it has been hidden. */
export function TestModal({ visible = true, ...props }: ModalProps): ReactElement | null {
  const wasVisible = useRef(visible);
  const reportDismissal = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    if (wasVisible.current && !visible) {
      reportDismissal();
    }
    wasVisible.current = visible;
  }, [visible]);

  return visible ? createElement('Modal', { visible, ...props }) : null;
}
