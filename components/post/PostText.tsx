import type { ReactElement } from 'react';
import { countCodePoints } from '../../domain/values/text';
import type { Post } from '../../services/api/generated';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

/** Longer discussions are hard to read in the heading typeface. */
const MAX_HEADLINE_LENGTH = 160;
const COLLAPSED_LINE_COUNT = 7;

interface PostTextProps {
  post: Post;
  /** Truncates the text and makes it open the post. */
  onOpen?: () => void;
}

export function PostText({ post, onOpen }: PostTextProps): ReactElement {
  const isHeadline =
    post.type === 'discussion' && countCodePoints(post.text) <= MAX_HEADLINE_LENGTH;
  const variant = isHeadline ? 'heading' : 'body';

  if (onOpen === undefined) {
    return (
      <Typography variant={variant} selectable>
        {post.text}
      </Typography>
    );
  }
  return (
    <Touchable role="link" className="-mb-3.5 -mt-2 pb-3.5 pt-2" onPress={onOpen}>
      <Typography variant={variant} numberOfLines={COLLAPSED_LINE_COUNT}>
        {post.text}
      </Typography>
    </Touchable>
  );
}
