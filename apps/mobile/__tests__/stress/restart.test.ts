import { playStory } from '../../dev/playStory';
import { getCity, getQuest } from '../../src/data/story';
import { exportSave } from '../../src/store/wholeSave';
import { createTestSave } from '../support/testSave';

test('a restart after each quest step of Tokyo loses nothing', () => {
  const { reopenSave } = createTestSave();
  const stopPoints = getCity('tokyo')
    .questIds.map(getQuest)
    .filter(quest => !quest.hidden)
    .flatMap(({ id, steps }) => steps.map((_, index) => ({ questId: id, stepIndex: index + 1 })));
  for (const until of stopPoints) {
    const save = reopenSave();
    playStory(save, { until });
    expect(exportSave(reopenSave())).toEqual(exportSave(save));
  }
});
