import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { formatReportReasons } from '../../domain/feed/post';
import type { ReportCount } from '../../services/api/generated';

interface ReportReasonsProps {
  reports: ReportCount[];
}

export function ReportReasons({ reports }: ReportReasonsProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon icon={Flag} size={14} tone="textMuted" />
      <Typography variant="caption" tone="textMuted" className="shrink">
        {formatReportReasons(reports)}
      </Typography>
    </View>
  );
}
