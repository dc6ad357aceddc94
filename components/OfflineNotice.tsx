import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  message?: string;
}

export function OfflineNotice(props: OfflineNoticeProps): ReactElement {
  return <Notice icon={CloudOff} title="Offline" {...props} />;
}
