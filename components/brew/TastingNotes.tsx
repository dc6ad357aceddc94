import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BrewRecord } from '../../domain/records';
import { SectionTitle } from '../SectionTitle';
import { Typography } from '../Typography';
import { RecordPhoto } from './RecordPhoto';
import { TagChips } from './TagChips';

interface TastingNotesProps {
  brew: BrewRecord;
}

export function TastingNotes({ brew }: TastingNotesProps): ReactElement {
  return (
    <>
      {brew.tags.length > 0 && (
        <View className="mt-1 gap-2">
          <SectionTitle title="Flavours" />
          <TagChips tags={brew.tags} />
        </View>
      )}
      {brew.notes !== null && (
        <View className="mt-1 gap-1">
          <SectionTitle title="Notes" />
          <Typography selectable>{brew.notes}</Typography>
        </View>
      )}
      <RecordPhoto
        record={brew}
        label="Photo of this brew"
        expandable
        className="h-56 rounded-card"
      />
    </>
  );
}
