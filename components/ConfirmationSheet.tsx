import type { ReactElement, ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Typography } from './Typography';
import { useDeferredAction } from './useDeferredAction';

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`, once the sheet is hidden. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(onClose);
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} onHidden={runDeferredAction}>
      {message !== undefined && <Typography tone="textMuted">{message}</Typography>}
      {children}
      <Button label={confirmLabel} onPress={() => closeWithAction(onConfirm)} className="mt-1" />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
