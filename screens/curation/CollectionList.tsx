import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BagFan } from '../../components/coffee/BagFan';
import { EmptyView } from '../../components/EmptyView';
import { Typography } from '../../components/Typography';
import { formatCollectionDates } from '../../domain/discover/coffeeFormat';
import { getCollectionPhase, type CollectionPhase } from '../../domain/discover/collectionForm';
import { formatCount } from '../../domain/values/text';
import { useToday } from '../../hooks/useToday';
import type { Collection } from '../../services/api/generated';

const PHASE_BADGES = {
  upcoming: { label: 'Upcoming', variant: 'warning' },
  current: { label: 'In season', variant: 'success' },
  ended: { label: 'Ended', variant: 'neutral' },
} as const satisfies Record<CollectionPhase, object>;

interface CollectionListProps {
  collections: Collection[];
  onCreate: () => void;
  onEdit: (collectionId: string) => void;
}

export function CollectionList({
  collections,
  onCreate,
  onEdit,
}: CollectionListProps): ReactElement {
  const today = useToday();

  if (collections.length === 0) {
    return (
      <EmptyView
        illustration={<BagFan hasBackdrop />}
        title="No collections yet"
        message="Gather a season's best coffees and they will appear in Discover."
      >
        <Button label="Create a collection" icon={Plus} onPress={onCreate} />
      </EmptyView>
    );
  }
  return (
    <>
      {collections.map(collection => (
        <Card
          key={collection.id}
          className="flex-row items-center gap-2"
          onPress={() => onEdit(collection.id)}
        >
          <View className="flex-1 gap-1">
            <Typography variant="heading">{collection.title}</Typography>
            <Typography variant="caption" tone="textMuted">
              {formatCollectionDates(collection)}
            </Typography>
            <View className="mt-1 flex-row flex-wrap items-center gap-2">
              <Badge {...PHASE_BADGES[getCollectionPhase(collection, today)]} />
              <Typography variant="caption" tone="textMuted">
                {formatCount(collection.coffees.length, 'coffee')}
              </Typography>
            </View>
          </View>
          <BagFan coffees={collection.coffees} height={60} />
        </Card>
      ))}
    </>
  );
}
