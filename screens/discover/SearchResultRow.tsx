import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';

interface SearchResultRowProps {
  name: string;
  subtitle: string;
  avatarKey?: string | null;
  onPress: () => void;
}

/** A roaster or a user. */
export function SearchResultRow({
  name,
  subtitle,
  avatarKey,
  onPress,
}: SearchResultRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-3">
      <Avatar name={name} avatarKey={avatarKey} size={52} />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption" tone="textMuted">
          {subtitle}
        </Typography>
      </View>
      <Icon icon={ChevronRight} size={18} tone="textMuted" />
    </Touchable>
  );
}
