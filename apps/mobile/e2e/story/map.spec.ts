import { playStory } from '../../dev/playStory';
import { FIRST_CITY, SECOND_CITY } from '../../dev/storyFixtures';
import { CITY_JSON } from '../../src/data/generated/content';
import { listCities } from '../../src/data/story';
import { hasOverlap } from '../../src/lib/rects';
import { openAppWithSave } from '../support/save';
import { expect, test } from '../support/test';

const LAST_CITY = listCities()[listCities().length - 1];

test('acceptance 1: a new install, offline, shows the first city open and the others locked', async ({
  page,
  context,
  baseURL,
}) => {
  // The preview serves the files that a phone has installed. Any call to a server fails, and logs an error.
  await context.route('**', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort('internetdisconnected')
      : route.fallback(),
  );
  // Without `api`, the preview has a stand-in backend, which makes no requests.
  await page.goto(`/?api=${baseURL}`);
  await page.getByRole('button', { name: 'Begin the journey' }).tap();
  await page.getByLabel('Name').fill('Robin');
  await page.getByRole('button', { name: 'Save and set off' }).tap();

  await expect(
    page.getByRole('button', { name: `${FIRST_CITY.name}, open, JLPT N5, 0% done` }),
  ).toBeInViewport();
  for (const city of listCities().slice(1)) {
    await expect(page.getByRole('button', { name: `${city.name}, locked` })).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the map opens on the current city', async ({ page }) => {
  await openAppWithSave(page, save => playStory(save, { until: { cityId: LAST_CITY.id } }));
  await expect(page.getByRole('button', { name: `${LAST_CITY.name}, open` })).toBeInViewport({
    ratio: 1,
  });
});

test('the map parses no city script at start-up', async ({ page }) => {
  const scriptTables = Object.values(CITY_JSON)
    .flatMap(tables => [tables?.quests, tables?.conversations, tables?.districts])
    .filter(json => json !== undefined && json !== '[]');
  await page.addInitScript(
    lengths => {
      const parseJson = JSON.parse;
      sessionStorage.parsedTableCount = 0;
      JSON.parse = (text, reviver) => {
        const isLine = text.startsWith('{"id":') && text.includes('"conversationId":');
        sessionStorage.parsedTableCount =
          Number(sessionStorage.parsedTableCount) +
          Number(isLine || (lengths.includes(text.length) && text[0] === '['));
        return parseJson(text, reviver);
      };
    },
    scriptTables.map(json => json?.length),
  );
  const readParsedTableCount = () => page.evaluate(() => Number(sessionStorage.parsedTableCount));
  await openAppWithSave(page, save => playStory(save, { until: { gateCityId: FIRST_CITY.id } }));
  await expect(page.getByTestId(`city-node-${FIRST_CITY.id}`)).toBeVisible();
  expect(await readParsedTableCount()).toBe(0);

  await page.getByTestId(`city-node-${FIRST_CITY.id}`).tap();
  await expect.poll(readParsedTableCount).toBeGreaterThan(0);
});

test('the arrows on the card step along the route', async ({ page }) => {
  await openAppWithSave(page);
  await page.getByRole('button', { name: 'Next city' }).tap();
  await page.getByRole('button', { name: 'Next city' }).tap();
  await expect(page.getByText(`Earn the seal of ${SECOND_CITY.name}`)).toBeVisible();
  await expect(page.getByTestId(`city-node-${listCities()[2].id}`)).toBeInViewport({ ratio: 1 });
});

test('no two city nodes overlap at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAppWithSave(page);
  const nodes = page.getByTestId(/^city-node-/);
  await expect(nodes).toHaveCount(listCities().length);
  const rects = await nodes.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );
  expect(
    rects.filter((rect, index) => rects.slice(index + 1).some(other => hasOverlap(rect, other))),
  ).toEqual([]);
});
