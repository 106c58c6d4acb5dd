/** Routes of the Writing hub and the screens that it opens. */
import { GlyphScreen } from '../../screens/glyph/GlyphScreen';
import { GlyphSearchScreen } from '../../screens/writingHub/GlyphSearchScreen';
import { LookAlikeSetsScreen } from '../../screens/writingHub/LookAlikeSetsScreen';
import { NotebookScreen } from '../../screens/writingHub/NotebookScreen';
import { StrokeRulesScreen } from '../../screens/writingHub/StrokeRulesScreen';
import { WordPracticeScreen } from '../../screens/writingHub/WordPracticeScreen';
import { WritingHubScreen } from '../../screens/writingHub/WritingHubScreen';

export const WRITING_HUB_SCREENS = {
  WritingHub: WritingHubScreen,
  Glyph: GlyphScreen,
  GlyphSearch: GlyphSearchScreen,
  LookAlikeSets: LookAlikeSetsScreen,
  Notebook: NotebookScreen,
  StrokeRules: StrokeRulesScreen,
  WordPractice: WordPracticeScreen,
};
