import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useIsOnline } from '../../hooks/useIsOnline';

interface ImportFileChooserProps {
  label: string;
  errorText?: string;
  onChoose: () => void;
}

export function ImportFileChooser({
  label,
  errorText,
  onChoose,
}: ImportFileChooserProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineNotice message="Importing needs a connection." />}
      {isOnline && errorText !== undefined && <Notice variant="error" message={errorText} />}
      <Button label={label} disabled={!isOnline} onPress={onChoose} />
    </>
  );
}
