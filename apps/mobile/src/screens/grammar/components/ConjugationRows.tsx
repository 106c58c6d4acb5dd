/** A grammar point's table: a label, and the form with its English. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JapanesePhrase } from '../../../components/japanese/JapanesePhrase';
import { Typography } from '../../../components/Typography';
import type { ConjugationTable } from '../../../data/types';

export function ConjugationRows({ table }: { table: ConjugationTable }): ReactElement {
  return (
    <View role="table" className="overflow-hidden rounded-input border border-line">
      {table.rows.map(({ label, segments, romaji, en }, index) => (
        <View key={index} role="row">
          <View role="rowheader" className="bg-inset px-3 py-1.5">
            <Typography variant="label" color="muted">
              {label}
            </Typography>
          </View>
          <View
            role="cell"
            className="flex-row flex-wrap items-center justify-between gap-x-4 px-3 py-2"
          >
            <JapanesePhrase segments={segments} romaji={romaji} size="small" />
            <Typography>{en}</Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
