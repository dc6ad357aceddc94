import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AuthorRow } from '../../components/post/AuthorRow';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { countReports } from '../../domain/feed/post';
import { formatCount } from '../../domain/values/text';
import { useModerationActions } from '../../hooks/curation/useReportQueue';
import type { Comment, ReportCount } from '../../services/api/generated';
import { DeleteCommentSheet } from '../feed/DeleteCommentSheet';
import { DecisionButton } from './DecisionButton';
import { ReportReasons } from './ReportReasons';

interface ReportedCommentCardProps {
  comment: Comment;
  reports: ReportCount[];
}

export function ReportedCommentCard({ comment, reports }: ReportedCommentCardProps): ReactElement {
  const navigation = useNavigation();
  const { dismissCommentReports } = useModerationActions();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);

  return (
    <Card>
      <View role="article" className="gap-2.5">
        {comment.author && (
          <AuthorRow
            author={comment.author}
            createdAt={comment.createdAt}
            badge={<Badge label={formatCount(countReports(reports), 'report')} variant="warning" />}
            onOpenAuthor={userId => navigation.navigate('UserProfile', { userId })}
          />
        )}
        <Typography selectable>{comment.text}</Typography>
        <View className="-my-2 flex-row items-center justify-between gap-2">
          <ReportReasons reports={reports} />
          <TextButton
            label="View post"
            size="small"
            onPress={() => navigation.navigate('PostDetail', { postId: comment.postId })}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <DecisionButton
            label="Dismiss"
            variant="secondary"
            successMessage="Reports dismissed"
            onDecide={() => dismissCommentReports(comment.id)}
          />
          <Button
            label="Remove"
            size="medium"
            onPress={() => setIsConfirmationVisible(true)}
            className="grow"
          />
        </View>
      </View>
      <DeleteCommentSheet
        commentId={comment.id}
        visible={isConfirmationVisible}
        onClose={() => setIsConfirmationVisible(false)}
      />
    </Card>
  );
}
