import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import {
  MAX_COLLECTION_COFFEE_COUNT,
  type CollectionCoffee,
  type CollectionFormValues,
} from '../../domain/discover/collectionForm';
import { formatCount } from '../../domain/values/text';
import { CoffeeSearchResults } from './CoffeeSearchResults';

interface CollectionCoffeesFieldProps {
  control: Control<CollectionFormValues>;
}

export function CollectionCoffeesField({ control }: CollectionCoffeesFieldProps): ReactElement {
  // The default keyName would overwrite each coffee's id.
  const {
    fields: coffees,
    append,
    move,
    remove,
  } = useFieldArray({ control, name: 'coffees', keyName: 'key' });
  const { errors } = useFormState({ control });
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const [query, setQuery] = useState('');
  const selectedIds = coffees.map(coffee => coffee.id);
  const canAdd = coffees.length < MAX_COLLECTION_COFFEE_COUNT;
  const closeSearch = (): void => setIsSearchVisible(false);

  function toggleCoffee(coffee: CollectionCoffee): void {
    if (selectedIds.includes(coffee.id)) {
      remove(selectedIds.indexOf(coffee.id));
    } else {
      append(coffee, { shouldFocus: false });
    }
  }

  return (
    <>
      {coffees.length > 0 && (
        <ListGroup title={formatCount(coffees.length, 'coffee')}>
          {coffees.map((coffee, index) => (
            <CoffeeRow
              key={coffee.id}
              coffee={coffee}
              tileSize={44}
              className="py-2.5"
              trailing={
                <View className="-mr-3 flex-row">
                  {index > 0 && (
                    <IconButton
                      icon={ArrowUp}
                      label={`Move ${coffee.beanName} up`}
                      variant="plain"
                      onPress={() => move(index, index - 1)}
                    />
                  )}
                  <IconButton
                    icon={X}
                    label={`Remove ${coffee.beanName}`}
                    variant="plain"
                    onPress={() => remove(index)}
                  />
                </View>
              }
            />
          ))}
        </ListGroup>
      )}
      <Button
        label="Add coffees"
        icon={Plus}
        variant="secondary"
        size="medium"
        onPress={() => setIsSearchVisible(true)}
      />
      <FieldError message={errors.coffees?.root?.message ?? errors.coffees?.message} />
      <BottomSheet visible={isSearchVisible} title="Find coffees" onClose={closeSearch}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search coffees" />
        {!canAdd && (
          <Notice message={`A collection holds up to ${MAX_COLLECTION_COFFEE_COUNT} coffees.`} />
        )}
        <CoffeeSearchResults
          query={query}
          selectedIds={selectedIds}
          canAdd={canAdd}
          onToggle={toggleCoffee}
        />
        <Button label="Done" onPress={closeSearch} className="mt-1" />
      </BottomSheet>
    </>
  );
}
