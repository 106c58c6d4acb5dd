import { getProfile, updateProfile } from '../../src/store/profile';
import { createTestSave } from '../support/testSave';

test('furigana follows the difficulty', () => {
  const { save } = createTestSave();
  updateProfile(save, { difficulty: 'hard' });
  expect(getProfile(save).furigana).toBe(false);
});

test('furigana that the player has set survives a change of difficulty', () => {
  const { save } = createTestSave();
  updateProfile(save, { furigana: true });
  updateProfile(save, { difficulty: 'hard' });
  expect(getProfile(save).furigana).toBe(true);
});
