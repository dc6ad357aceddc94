import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton, type LabeledAction } from '../../components/TextButton';
import { Typography } from '../../components/Typography';

interface FooterPromptProps extends LabeledAction {
  question: string;
}

/** A question with a link, placed at the bottom of a screen's content. */
export function FooterPrompt({ question, ...action }: FooterPromptProps): ReactElement {
  return (
    <View className="-mb-3 mt-auto flex-row flex-wrap items-center justify-center gap-x-1">
      <Typography tone="textMuted">{question}</Typography>
      <TextButton {...action} />
    </View>
  );
}
