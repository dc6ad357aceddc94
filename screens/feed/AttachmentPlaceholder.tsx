import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { PostType } from '../../services/api/generated';

const PROMPTS: Record<PostType, { title: string; subtitle: string }> = {
  experience: { title: 'Choose a brew', subtitle: 'From your logbook' },
  preview: { title: 'Choose a coffee', subtitle: 'From your bags' },
  discussion: { title: 'Add a coffee', subtitle: 'Optional' },
};

interface AttachmentPlaceholderProps {
  type: PostType;
  hasError: boolean;
  onPress: () => void;
}

export function AttachmentPlaceholder({
  type,
  hasError,
  onPress,
}: AttachmentPlaceholderProps): ReactElement {
  const { title, subtitle } = PROMPTS[type];

  return (
    <Touchable
      aria-label={title}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border border-dashed p-2.5',
        hasError ? 'border-accent' : 'border-text-muted/40',
      )}
    >
      <View className="h-14 w-14 items-center justify-center rounded-field bg-accent-muted">
        <Icon icon={Plus} tone="accent" />
      </View>
      <View className="flex-1">
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" tone="textMuted">
          {subtitle}
        </Typography>
      </View>
    </Touchable>
  );
}
