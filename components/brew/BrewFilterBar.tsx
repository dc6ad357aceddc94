import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { METHOD_LABELS } from '../../domain/brew/brew';
import { listDistinctCoffees, type BrewFilter } from '../../domain/logbook/logbookSearch';
import type { BagRecord } from '../../domain/records';
import type { BrewMethod } from '../../services/api/generated';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { CoffeePickerSheet } from './CoffeePickerSheet';

interface BrewFilterBarProps {
  filter: BrewFilter;
  bags: readonly BagRecord[];
  methods: readonly BrewMethod[];
  onChange: (changes: Partial<BrewFilter>) => void;
}

export function BrewFilterBar({
  filter,
  bags,
  methods,
  onChange,
}: BrewFilterBarProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ChipGroup scrollable>
        <Chip
          label="All"
          selected={filter.coffee === null && filter.method === null}
          onPress={() => onChange({ coffee: null, method: null })}
        />
        {filter.coffee === null ? (
          <Chip
            label="Coffee"
            aria-label="Filter by coffee"
            trailingIcon={ChevronDown}
            onPress={() => setIsPickerVisible(true)}
          />
        ) : (
          <Chip
            role="button"
            selected
            label={filter.coffee.beanName}
            aria-label={`Remove filter: ${filter.coffee.beanName}`}
            trailingIcon={X}
            onPress={() => onChange({ coffee: null })}
          />
        )}
        {methods.map(method => (
          <Chip
            key={method}
            label={METHOD_LABELS[method]}
            selected={method === filter.method}
            onPress={() => onChange({ method: method === filter.method ? null : method })}
          />
        ))}
      </ChipGroup>
      <CoffeePickerSheet
        visible={isPickerVisible}
        title="Filter by coffee"
        bags={listDistinctCoffees(bags)}
        onSelect={coffee => onChange({ coffee })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
