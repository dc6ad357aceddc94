import type { Control } from 'react-hook-form';
import type { BrewFormOutput, BrewFormValues } from '../../../domain/brewForm';

export type BrewFormControl = Control<BrewFormValues, unknown, BrewFormOutput>;
