import type { ReactElement } from 'react';
import { Notice } from './Notice';

interface DraftNoticeProps {
  onDiscard: () => void;
}

export function DraftNotice({ onDiscard }: DraftNoticeProps): ReactElement {
  return (
    <Notice
      variant="neutral"
      message="We kept your draft."
      action={{ label: 'Start over', onPress: onDiscard }}
    />
  );
}
