import type { ReactElement } from 'react';
import { formatInteger } from '../../domain/values/numbers';
import { countCodePoints } from '../../domain/values/text';
import { Typography } from '../Typography';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({ text, maxLength }: CharacterCounterProps): ReactElement {
  const length = countCodePoints(text);
  const isOverLimit = length > maxLength;

  return (
    <Typography
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      tone={isOverLimit ? 'accent' : 'textMuted'}
    >
      {`${formatInteger(length)} / ${formatInteger(maxLength)}`}
    </Typography>
  );
}
