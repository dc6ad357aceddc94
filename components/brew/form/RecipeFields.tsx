import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { formatBestBrew } from '../../../domain/brew/bestBrew';
import { getWaterLabel } from '../../../domain/brew/brew';
import {
  DOSE_STEP_G,
  formatFormRatio,
  getWaterStepG,
  type DefaultedField,
} from '../../../domain/brew/brewForm';
import { DOSE_RANGE_G, WATER_RANGE_G } from '../../../domain/limits';
import type { BrewRecord } from '../../../domain/records';
import { Badge } from '../../Badge';
import { FormTextField } from '../../FormTextField';
import { Typography } from '../../Typography';
import type { BrewFormControl } from './brewFormControl';
import { BrewTimeField } from './BrewTimeField';
import { WeightStepper } from './WeightStepper';

interface RecipeFieldsProps {
  control: BrewFormControl;
  bestBrew: BrewRecord | undefined;
  onEdit: (field: DefaultedField) => void;
}

export function RecipeFields({ control, bestBrew, onEdit }: RecipeFieldsProps): ReactElement {
  const [method, doseG, waterG] = useWatch({ control, name: ['method', 'doseG', 'waterG'] });
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const ratio = formatFormRatio({ doseG, waterG });
  const bestBrewText = bestBrew ? formatBestBrew(bestBrew) : null;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <WeightStepper
          control={control}
          name="doseG"
          label="Dose"
          stepG={DOSE_STEP_G}
          range={DOSE_RANGE_G}
          onEdit={() => onEdit('doseG')}
        />
        <WeightStepper
          control={control}
          name="waterG"
          label={getWaterLabel(method)}
          stepG={getWaterStepG(method)}
          range={WATER_RANGE_G}
          onEdit={() => onEdit('waterG')}
        />
      </View>
      <View className="min-h-6 flex-row items-center gap-3">
        {ratio !== null && <Badge variant="accent" label={`Ratio ${ratio}`} />}
        {bestBrewText !== null && (
          <Typography variant="caption" tone="textMuted" className="flex-1 text-right">
            Best so far: {bestBrewText}
          </Typography>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <FormTextField
          control={control}
          name="grind"
          label="Grind"
          placeholder="Setting"
          returnKeyType="done"
          onChangeText={() => onEdit('grind')}
          className={isTextEnlarged ? 'w-full' : 'min-w-[104px] flex-[4]'}
        />
        <FormTextField
          control={control}
          name="tempC"
          label="Temp (°C)"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={() => onEdit('tempC')}
          className="min-w-[92px] flex-[3]"
        />
        <BrewTimeField
          control={control}
          bestTimeSec={bestBrew?.timeSec ?? null}
          className="min-w-[108px] flex-[4]"
        />
      </View>
    </View>
  );
}
