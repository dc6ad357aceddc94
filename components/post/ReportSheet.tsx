import type { ReactElement } from 'react';
import { REPORT_REASON_LABELS, REPORT_REASONS } from '../../domain/feed/post';
import type { ReportReason } from '../../services/api/generated';
import { ActionSheet } from '../ActionSheet';

const REASON_DESCRIPTIONS: Record<ReportReason, string> = {
  spam: 'Adverts, scams or the same thing over and over',
  abuse: 'Harassment, hate or explicit content',
  off_topic: 'It belongs somewhere else',
  other: 'A curator should take a look',
};

interface ReportSheetProps {
  subject: 'post' | 'comment';
  visible: boolean;
  onSelect: (reason: ReportReason) => void;
  onClose: () => void;
}

export function ReportSheet({
  subject,
  visible,
  onSelect,
  onClose,
}: ReportSheetProps): ReactElement {
  return (
    <ActionSheet
      visible={visible}
      title={`Why report this ${subject}?`}
      actions={REPORT_REASONS.map(reason => ({
        label: REPORT_REASON_LABELS[reason],
        description: REASON_DESCRIPTIONS[reason],
        onPress: () => onSelect(reason),
      }))}
      onClose={onClose}
    />
  );
}
