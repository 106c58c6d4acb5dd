/** The characters that this one is confused with, and what tells each pair apart. */
import type { ReactElement } from 'react';
import { ModelTile } from '../../../components/glyph/ModelTile';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { findLookAlikeTip, listLookAlikes } from '../../../data/lookAlikes';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

const TILE_SIZE = 56;

export function LookAlikeSection({ glyph }: { glyph: string }): ReactElement | null {
  const { t } = useTranslation('writingHub');
  const navigation = useStackNavigation();
  const lookAlikes = listLookAlikes(glyph);
  if (lookAlikes.length === 0) {
    return null;
  }
  return (
    <Section title={t('lookAlikes')}>
      {lookAlikes.map(lookAlike => (
        <Row
          key={lookAlike}
          leading={<ModelTile glyph={lookAlike} size={TILE_SIZE} />}
          title={<Typography>{findLookAlikeTip(lookAlike, glyph)}</Typography>}
          detail={findLookAlikeTip(glyph, lookAlike)}
          onPress={() => navigation.push('Glyph', { glyph: lookAlike })}
        />
      ))}
    </Section>
  );
}
