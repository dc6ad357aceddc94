import { useRef } from 'react';

interface DeferredAction {
  closeWithAction: (action: () => void) => void;
  runDeferredAction: () => void;
}

/**
 * Defers a sheet's action until the sheet is hidden, so that the action can present another modal.
 * Pass `runDeferredAction` as the sheet's `onHidden`.
 */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const deferredActionRef = useRef<(() => void) | null>(null);
  return {
    closeWithAction: action => {
      // The first press wins: the sheet still receives presses while it slides out.
      deferredActionRef.current ??= action;
      onClose();
    },
    runDeferredAction: () => {
      const action = deferredActionRef.current;
      deferredActionRef.current = null;
      action?.();
    },
  };
}
