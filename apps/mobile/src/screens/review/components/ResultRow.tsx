/** One item of a session's summary, with the box that it moved to. */
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { Row } from '../../../components/Row';
import { getItem } from '../../../data/items';
import { describeItem } from '../../../game/questions/solution';
import { getResultGroup, type CardResult } from '../../../game/review/sessionCards';
import { useTable } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

const TONES = { demoted: 'error', missed: 'neutral', promoted: 'accent', kept: 'neutral' } as const;

export function ResultRow({ result }: { result: CardResult }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useStackNavigation();
  const { itemId, previousBox, box } = result;
  const description = describeItem(getItem(itemId), useTable('items'));
  const label =
    box === previousBox
      ? t('box', { box })
      : t('summary.boxChange', { from: previousBox, to: box });
  return (
    <Row
      title={<JapaneseSentence sentence={description} size="small" aids="none" />}
      detail={[description.tokens[0].romaji, description.en].filter(Boolean).join(' — ')}
      trailing={<Badge label={label} tone={TONES[getResultGroup(result)]} />}
      onPress={() => navigation.navigate('Entry', { itemId })}
    />
  );
}
