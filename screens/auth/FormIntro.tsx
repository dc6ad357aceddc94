import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';

interface FormIntroProps {
  icon?: LucideIcon;
  title: string;
  children: ReactNode;
}

/** The title and explanation above an account form. */
export function FormIntro({ icon, title, children }: FormIntroProps): ReactElement {
  return (
    <View className="gap-2 pb-3 pt-1">
      {icon && (
        <View className="mb-2 self-start rounded-full bg-accent-muted p-[18px]">
          <Icon icon={icon} size={28} tone="accent" />
        </View>
      )}
      <Typography role="heading" variant="display">
        {title}
      </Typography>
      <Typography tone="textMuted">{children}</Typography>
    </View>
  );
}
