import type { Locator, Page } from '@playwright/test';
import { getFirstStep } from '../../dev/storyFixtures';
import { getItem } from '../../src/data/items';
import { getCharacter, getDistrict } from '../../src/data/story';
import { openCityAt } from '../support/story';
import { expect, test } from '../support/test';

const talk = getFirstStep('person');
const district = getDistrict(talk.target.districtId);
const objectMeanings = district.objects
  .filter(object => object.condition === null)
  .map(object => getItem(object.itemId).meanings[0]);

function locatePerson(page: Page, characterId: string): Locator {
  const { name, job } = getCharacter(characterId);
  return page.getByRole('button', { name: `${name}, ${job}` });
}

function locateObject(page: Page, meaning: string): Locator {
  return page.getByRole('button', { name: meaning, exact: true });
}

test.beforeEach(({ page }) => openCityAt(page, talk.until));

test('each person and object is a named button that focus pans into view', async ({ page }) => {
  const buttons = [
    ...district.characterIds.map(characterId => locatePerson(page, characterId)),
    ...objectMeanings.map(meaning => locateObject(page, meaning)),
  ];
  for (const button of buttons) {
    await button.focus();
    await expect(button).toBeInViewport();
  }
});

test('activating a person without a touch starts the conversation', async ({ page }) => {
  await locatePerson(page, talk.target.id).press('Enter');
  await expect(page.getByTestId(`dialogue-${talk.step.targetId}`)).toBeVisible();
});

test('activating an object without a touch shows its word', async ({ page }) => {
  await locateObject(page, objectMeanings[0]).press('Enter');
  await expect(page.getByTestId('object-tooltip')).toContainText(objectMeanings[0]);
});
