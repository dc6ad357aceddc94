import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: ColorName;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  destructive?: boolean;
  loading?: boolean;
  /** Gives the row the radio role, with this checked state. */
  selected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  destructive = false,
  loading = false,
  selected,
}: ListRowProps): ReactElement {
  const tone = destructive ? 'accent' : 'text';
  const content = (
    <View className="min-h-[50px] flex-row items-center gap-3 py-2.5">
      {leading}
      {icon && <Icon icon={icon} tone={iconTone ?? tone} />}
      <View className="flex-1">
        <Typography variant="bodyStrong" tone={tone}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" tone="textMuted">
            {subtitle}
          </Typography>
        )}
      </View>
      {value !== undefined && (
        <Typography tone="textMuted" className="max-w-[55%] text-right">
          {value}
        </Typography>
      )}
      {trailing}
      {loading ? (
        <Spinner />
      ) : (
        hasChevron && <Icon icon={ChevronRight} size={18} tone="textMuted" />
      )}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={loading}
      disabled={loading}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}
