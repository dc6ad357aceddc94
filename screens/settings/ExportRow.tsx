import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useErrorToast } from '../useErrorToast';
import { useExport } from '../../hooks/useExport';

export function ExportRow(): ReactElement {
  const { exportData, isExporting } = useExport();
  const showErrorToast = useErrorToast();

  function startExport(): void {
    exportData().catch((error: unknown) => showErrorToast(error, startExport));
  }

  return (
    <ListRow icon={Download} title="Export my data" loading={isExporting} onPress={startExport} />
  );
}
