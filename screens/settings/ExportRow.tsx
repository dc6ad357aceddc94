import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useExport } from '../../hooks/account/useExport';
import { useOnlineAction } from '../useOnlineAction';

export function ExportRow(): ReactElement {
  const exportData = useExport();
  const { isRunning, runAction } = useOnlineAction();

  return (
    <ListRow
      icon={Download}
      title="Export my data"
      loading={isRunning}
      onPress={() => runAction(exportData)}
    />
  );
}
