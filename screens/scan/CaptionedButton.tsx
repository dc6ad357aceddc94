import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';

interface CaptionedButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function CaptionedButton({ icon, label, onPress }: CaptionedButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="w-20 items-center gap-1">
      <View className="h-11 w-11 items-center justify-center rounded-full border border-border bg-surface">
        <Icon icon={icon} />
      </View>
      <Typography variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </Touchable>
  );
}
