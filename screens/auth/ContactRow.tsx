import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/ToastContext';
import { useContactEmail } from '../../hooks/account/useContactEmail';

export function ContactRow(): ReactElement {
  const { data, error, retry } = useContactEmail();
  const { showToast } = useToast();
  const email = data?.email;

  function composeEmail(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({ variant: 'error', message: 'No e-mail app is set up on this phone.' }),
    );
  }

  if (email !== undefined) {
    return <ListRow icon={Mail} title="Write to us" subtitle={email} onPress={composeEmail} />;
  }
  if (error === undefined) {
    return <ListRow icon={Mail} title="Write to us" subtitle="Loading the address…" loading />;
  }
  return (
    <ListRow
      icon={Mail}
      title="Write to us"
      subtitle="We couldn't load the address."
      trailing={<TextButton label="Retry" onPress={retry} />}
    />
  );
}
