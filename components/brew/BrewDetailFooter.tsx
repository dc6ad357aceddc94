import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Visibility } from '../../services/api/generated';
import { useIsNarrowWindow } from '../../theme/useWindowSize';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { Typography } from '../Typography';
import { VISIBILITY_ICONS } from './VisibilityIcon';

interface BrewDetailFooterProps {
  visibility: Visibility;
  onMakePrivate: () => void;
  onRepeat: () => void;
  onShare: () => void;
}

export function BrewDetailFooter({
  visibility,
  onMakePrivate,
  onRepeat,
  onShare,
}: BrewDetailFooterProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <View className="mb-1 flex-row items-center justify-center gap-1.5">
        <Icon icon={VISIBILITY_ICONS[visibility]} size={14} tone="textMuted" />
        <Typography variant="caption" tone="textMuted" className="shrink">
          {visibility === 'public' ? 'Public' : 'Private · Only you can see this brew'}
        </Typography>
        {visibility === 'public' && (
          <TextButton
            label="Make private"
            size="small"
            onPress={() => setIsConfirming(true)}
            className="-my-[13px] ml-2"
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Brew again" variant="secondary" onPress={onRepeat} className="grow" />
        <Button
          label="Share to feed"
          icon={isNarrow ? undefined : Send}
          onPress={onShare}
          className="grow-[9]"
        />
      </View>
      <ConfirmationSheet
        visible={isConfirming}
        title="Make this brew private?"
        message="It leaves your profile, and any posts that share it are hidden for good."
        confirmLabel="Make it private"
        cancelLabel="Keep it public"
        onConfirm={onMakePrivate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
