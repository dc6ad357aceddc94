import { Platform, type ViewProps } from 'react-native';

/**
 * On iOS the `tablist` and `tab` roles set no trait, so VoiceOver reads tabs as plain text unless
 * their parent is a `tabbar`. Android throws on that role.
 */
export const tabListProps: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
