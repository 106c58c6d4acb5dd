import { playStory, type StopPoint } from '../../dev/playStory';
import { FIRST_CITY } from '../../dev/storyFixtures';
import { getCityFacts } from '../../src/store/story';
import { createTestSave } from '../support/testSave';

export function playUntil(until: StopPoint) {
  const testSave = createTestSave();
  playStory(testSave.save, { until });
  return { ...testSave, getFacts: () => getCityFacts(testSave.save, FIRST_CITY.id) };
}
