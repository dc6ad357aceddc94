import type { Control } from 'react-hook-form';
import type { BrewFormOutput, BrewFormValues } from '../../../domain/brew/brewForm';

export type BrewFormControl = Control<BrewFormValues, unknown, BrewFormOutput>;
