import Check from 'lucide-react-native/icons/check';
import type { FieldProps } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';

interface ScanFieldProps extends Pick<FieldProps, 'highlighted' | 'trailing'> {
  placeholder?: string;
}

/** After a scan, a filled field gets a check mark and an empty one is highlighted. */
export function getScanFieldProps(value: string | null, isScanned: boolean): ScanFieldProps {
  if (!isScanned) {
    return {};
  }
  if (value) {
    return { trailing: <Icon icon={Check} size={18} tone="success" /> };
  }
  return { highlighted: true, placeholder: 'Not read' };
}
