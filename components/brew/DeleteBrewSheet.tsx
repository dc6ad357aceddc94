import type { ReactElement } from 'react';
import { ConfirmationSheet } from '../ConfirmationSheet';

interface DeleteBrewSheetProps {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteBrewSheet(props: DeleteBrewSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      {...props}
      title="Delete this brew?"
      message="It will be removed from your logbook, along with any posts that share it. This can't be undone."
      confirmLabel="Delete brew"
      cancelLabel="Keep it"
    />
  );
}
