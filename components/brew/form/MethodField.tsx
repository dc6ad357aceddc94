import { useState, type ReactElement } from 'react';
import { BREW_METHODS, METHOD_LABELS } from '../../../domain/brew/brew';
import type { BrewMethod } from '../../../services/api/generated';
import { Chip } from '../../Chip';
import { ChipGroup } from '../../ChipGroup';

interface MethodFieldProps {
  value: BrewMethod;
  onChange: (method: BrewMethod) => void;
}

export function MethodField({ value, onChange }: MethodFieldProps): ReactElement {
  // The initial method comes first, so that it is visible without scrolling.
  const [methods] = useState(() => [...new Set([value, ...BREW_METHODS])]);
  return (
    <ChipGroup scrollable>
      {methods.map(method => (
        <Chip
          key={method}
          label={METHOD_LABELS[method]}
          selected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </ChipGroup>
  );
}
