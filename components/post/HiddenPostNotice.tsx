import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import type { HiddenReason } from '../../services/api/generated';
import { Notice } from '../Notice';

const NOTICE_TEXTS: Record<HiddenReason, { title: string; message: string }> = {
  under_review: {
    title: 'Under review',
    message: 'This post was reported. It is hidden until a curator has looked at it.',
  },
  moderated: {
    title: 'Hidden by a curator',
    message: 'This post did not follow the community guidelines.',
  },
  withdrawn: {
    title: 'Only you can see this',
    message: 'This post was hidden when you made its brew private.',
  },
};

interface HiddenPostNoticeProps {
  reason: HiddenReason;
}

/** Tells the author why other users cannot see the post. */
export function HiddenPostNotice({ reason }: HiddenPostNoticeProps): ReactElement {
  return <Notice variant="warning" icon={EyeOff} {...NOTICE_TEXTS[reason]} />;
}
