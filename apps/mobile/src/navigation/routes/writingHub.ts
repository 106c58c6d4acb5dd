/** Routes of the Writing hub and the screens that it opens. */
import { GlyphScreen } from '../../screens/glyph/GlyphScreen';
import { GlyphSearchScreen } from '../../screens/writingHub/GlyphSearchScreen';
import { LookAlikeSetsScreen } from '../../screens/writingHub/LookAlikeSetsScreen';
import { NotebookScreen } from '../../screens/writingHub/NotebookScreen';
import { StrokeRulesScreen } from '../../screens/writingHub/StrokeRulesScreen';
import { WordPracticeScreen } from '../../screens/writingHub/WordPracticeScreen';
import { WritingHubScreen } from '../../screens/writingHub/WritingHubScreen';
import { createLazyRoute } from '../lazyRoute';

export const WRITING_HUB_SCREENS = {
  WritingHub: createLazyRoute(() => WritingHubScreen),
  Glyph: createLazyRoute(() => GlyphScreen),
  GlyphSearch: createLazyRoute(() => GlyphSearchScreen),
  LookAlikeSets: createLazyRoute(() => LookAlikeSetsScreen),
  Notebook: createLazyRoute(() => NotebookScreen),
  StrokeRules: createLazyRoute(() => StrokeRulesScreen),
  WordPractice: createLazyRoute(() => WordPracticeScreen),
};
