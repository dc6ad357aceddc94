import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { VISIBILITY_LABELS } from '../../domain/brew/brew';
import type { Visibility } from '../../services/api/generated';
import { Icon } from '../Icon';

export const VISIBILITY_ICONS = { private: Lock, public: Globe };

interface VisibilityIconProps {
  visibility: Visibility;
  size: number;
}

export function VisibilityIcon({ visibility, size }: VisibilityIconProps): ReactElement {
  return (
    <Icon
      icon={VISIBILITY_ICONS[visibility]}
      label={VISIBILITY_LABELS[visibility]}
      size={size}
      tone="textMuted"
    />
  );
}
