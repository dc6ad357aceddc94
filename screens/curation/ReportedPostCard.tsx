import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { AuthorRow } from '../../components/post/AuthorRow';
import { PostContent } from '../../components/post/PostContent';
import { countReports } from '../../domain/feed/post';
import { attachUnits, formatCount, joinDetails } from '../../domain/values/text';
import { useModerationActions } from '../../hooks/curation/useReportQueue';
import type { Post, ReportCount } from '../../services/api/generated';
import { DecisionButton } from './DecisionButton';
import { ReportReasons } from './ReportReasons';

interface ReportedPostCardProps {
  post: Post;
  /** The open reports. Empty for a post that a curator has already hidden. */
  reports: ReportCount[];
}

export function ReportedPostCard({ post, reports }: ReportedPostCardProps): ReactElement {
  const navigation = useNavigation();
  const { hidePost, restorePost } = useModerationActions();
  const isHidden = post.status === 'hidden';
  const hasOpenReports = reports.length > 0;
  const statusLabel = joinDetails([
    isHidden ? 'Hidden' : null,
    hasOpenReports ? formatCount(countReports(reports), 'report') : null,
  ]);

  return (
    <Card>
      <View role="article" className="gap-2.5">
        <AuthorRow
          author={post.author}
          createdAt={post.createdAt}
          badge={
            <Badge
              label={attachUnits(statusLabel)}
              variant={hasOpenReports ? 'warning' : 'neutral'}
            />
          }
          onOpenAuthor={userId => navigation.navigate('UserProfile', { userId })}
        />
        <PostContent
          post={post}
          onOpenCoffee={coffeeId => navigation.navigate('Coffee', { coffeeId })}
        />
        {hasOpenReports && <ReportReasons reports={reports} />}
        <View className="flex-row flex-wrap gap-2">
          <DecisionButton
            label={isHidden ? 'Restore' : 'Dismiss'}
            variant="secondary"
            successMessage={isHidden ? 'Post restored' : 'Reports dismissed'}
            onDecide={() => restorePost(post.id)}
          />
          {hasOpenReports && (
            <DecisionButton
              label={isHidden ? 'Keep hidden' : 'Hide'}
              variant="primary"
              successMessage="Post hidden"
              onDecide={() => hidePost(post.id)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
