import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface NavigationBarProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

export function NavigationBar({
  title,
  onBack,
  onClose,
  actions,
}: NavigationBarProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-gutter pb-3 pt-2">
      <View className="min-w-11 flex-1 flex-row">
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
      </View>
      {title !== undefined && (
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink text-center"
        >
          {title}
        </Typography>
      )}
      <View className="min-w-11 flex-1 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
