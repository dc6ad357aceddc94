import type { ReactElement } from 'react';
import { formatInteger } from '../../domain/numbers';
import { countCodePoints } from '../../domain/text';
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
