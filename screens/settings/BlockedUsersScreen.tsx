import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { ListGroup } from '../../components/ListGroup';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useBlockedUsers } from '../../hooks/profile/useBlockedUsers';
import type { ScreenProps } from '../../navigation/types';
import { QueryErrorView } from '../QueryErrorView';
import { BlockedUserRow } from './BlockedUserRow';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const { data, error, retry } = useBlockedUsers();

  function renderContent(): ReactElement {
    if (data === undefined) {
      return error ? (
        <QueryErrorView error={error} onRetry={retry} />
      ) : (
        <CoffeeListSkeleton rowCount={3} />
      );
    }
    if (data.users.length === 0) {
      return (
        <EmptyView
          icon={Ban}
          title="No one is blocked"
          message="You can block someone from their profile, or from the menu on a post or comment."
        />
      );
    }
    return (
      <>
        <Typography tone="textMuted">
          You and these people don't see each other's posts, comments or profiles.
        </Typography>
        <ListGroup>
          {data.users.map(user => (
            <BlockedUserRow key={user.id} user={user} />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen header={<NavigationBar title="Blocked people" onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
