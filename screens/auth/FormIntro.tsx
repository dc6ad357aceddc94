import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';

interface FormIntroProps {
  title: string;
  children: string;
}

/** The title and explanation above an account form. */
export function FormIntro({ title, children }: FormIntroProps): ReactElement {
  return (
    <View className="gap-2 pb-3 pt-1">
      <Typography role="heading" variant="display">
        {title}
      </Typography>
      <Typography tone="textMuted">{children}</Typography>
    </View>
  );
}
