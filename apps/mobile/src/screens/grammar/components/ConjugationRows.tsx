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
        <View
          key={index}
          role="row"
          className={`flex-row border-line ${index > 0 ? 'border-t' : ''}`}
        >
          <View role="rowheader" className="w-1/4 justify-center bg-inset p-2">
            <Typography variant="note" color="muted">
              {label}
            </Typography>
          </View>
          <View role="cell" className="flex-1 px-3 py-2">
            <JapanesePhrase segments={segments} romaji={romaji} size="small" />
            <Typography variant="note">{en}</Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
