import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CoffeeHero } from '../../components/coffee/CoffeeHero';
import { EmptyView } from '../../components/EmptyView';
import { HeroTitle } from '../../components/HeroTitle';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { PROCESS_LABELS, ROAST_LEVEL_LABELS } from '../../domain/bag/bag';
import { formatOrigin } from '../../domain/discover/coffeeFormat';
import { useCoffeeDetail } from '../../hooks/discover/useDiscovery';
import { useReadablePostIds } from '../../hooks/feed/useReadablePostIds';
import type { ScreenProps } from '../../navigation/types';
import { getCoffeeTint } from '../../theme/bagDesign';
import { useIsDark } from '../../theme/useColors';
import { PostListItem } from '../feed/PostListItem';
import { QueryFallbackScreen } from '../QueryFallbackScreen';
import { StaleDataNotice } from '../StaleDataNotice';
import { OwnBestBrew } from './OwnBestBrew';
import { RatingSummary } from './RatingSummary';

const skeleton = (
  <SkeletonGroup className="gap-3">
    <Skeleton className="h-40 rounded-hero" />
    <Skeleton className="h-28 rounded-card" />
    <Skeleton className="mt-2 h-7 w-40 rounded-badge" />
    <Skeleton className="h-36 rounded-card" />
  </SkeletonGroup>
);

export function CoffeeScreen({ navigation, route }: ScreenProps<'Coffee'>): ReactElement {
  const isDark = useIsDark();
  const { coffeeId } = route.params;
  const query = useCoffeeDetail(coffeeId);
  const coffee = query.data;
  const postIds = useReadablePostIds(coffee?.recentPosts);
  if (coffee === undefined) {
    return <QueryFallbackScreen query={query} skeleton={skeleton} />;
  }

  const origin = formatOrigin(coffee);
  const hero = (
    <CoffeeHero coffee={coffee}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Roaster', { roasterId: coffee.roasterId })}
        className="-my-2.5 max-w-full justify-center py-2.5"
      >
        <Typography variant="bodyStrong" tone="accent" numberOfLines={2}>
          {coffee.roasterName}
        </Typography>
      </Touchable>
      <HeroTitle title={coffee.beanName} />
      {origin !== '' && (
        <Typography tone="textMuted" numberOfLines={2}>
          {origin}
        </Typography>
      )}
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {coffee.process && <Badge variant="surface" label={PROCESS_LABELS[coffee.process]} />}
        {coffee.roastLevel && (
          <Badge variant="surface" label={`${ROAST_LEVEL_LABELS[coffee.roastLevel]} roast`} />
        )}
      </View>
    </CoffeeHero>
  );
  const logButton = (
    <Button label="Log this coffee" onPress={() => navigation.navigate('BrewForm', { coffeeId })} />
  );

  return (
    <Screen
      header={<NavigationBar onBack={navigation.goBack} />}
      headerColor={getCoffeeTint(coffee, isDark)}
      hero={hero}
      footer={logButton}
    >
      <StaleDataNotice />
      <RatingSummary coffee={coffee} />
      <OwnBestBrew coffee={coffee} />
      <SectionTitle
        title="Recent posts"
        variant="title"
        action={{
          label: 'Write a post',
          onPress: () => navigation.navigate('Compose', { coffeeId }),
        }}
        className="mt-1"
      />
      {postIds.length === 0 && (
        <EmptyView
          compact
          icon={MessageCircle}
          title="No posts yet"
          message="Share a brew or ask a question."
        />
      )}
      {postIds.map(postId => (
        <PostListItem key={postId} postId={postId} hasAttachment={false} />
      ))}
    </Screen>
  );
}
