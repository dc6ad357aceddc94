import { FlashList } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { SectionTitle } from '../../components/SectionTitle';
import { useListContentStyle } from '../../components/useListContentStyle';
import { countOpenItems } from '../../domain/feed/post';
import type { ReportQueue } from '../../services/api/generated';
import { usePullToRefresh } from '../usePullToRefresh';
import { ReportedCommentCard } from './ReportedCommentCard';
import { ReportedPostCard } from './ReportedPostCard';

function buildSection(title: string, cards: ReactElement[]): ReactElement[] {
  return cards.length === 0
    ? []
    : [<SectionTitle key={title} title={title} className="mt-2" />, ...cards];
}

function buildRows({ posts, comments, hiddenPosts }: ReportQueue): ReactElement[] {
  return [
    ...posts.map(item => <ReportedPostCard key={item.post.id} {...item} />),
    ...buildSection(
      'Reported comments',
      comments.map(item => <ReportedCommentCard key={item.comment.id} {...item} />),
    ),
    ...buildSection(
      'Hidden by curators',
      hiddenPosts.map(post => (
        <ReportedPostCard key={`hidden-${post.id}`} post={post} reports={[]} />
      )),
    ),
  ];
}

interface ReportListProps {
  queue: ReportQueue;
  onRefresh: () => Promise<unknown>;
}

export function ReportList({ queue, onRefresh }: ReportListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const refreshControl = usePullToRefresh(onRefresh);
  const hasHiddenPosts = queue.hiddenPosts.length > 0;

  return (
    <FlashList
      data={buildRows(queue)}
      keyExtractor={row => String(row.key)}
      renderItem={({ item: row }) => <View className="pb-3">{row}</View>}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      // A new report must push the list down, not land above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        countOpenItems(queue) > 0 ? null : (
          <View className={hasHiddenPosts ? 'pb-3' : 'pt-20'}>
            <EmptyView
              compact={hasHiddenPosts}
              icon={ShieldCheck}
              title="Nothing to review"
              message="Reported posts and comments will appear here."
            />
          </View>
        )
      }
    />
  );
}
