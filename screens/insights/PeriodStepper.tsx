import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';

const DATE_PATTERNS = { month: 'MMMM yyyy', year: 'yyyy' };

interface PeriodStepperProps {
  unit: keyof typeof DATE_PATTERNS;
  start: Date;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({
  unit,
  start,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <View className="-my-2 flex-row items-center justify-between">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Typography role="heading" variant="bodyStrong">
        {format(start, DATE_PATTERNS[unit])}
      </Typography>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
