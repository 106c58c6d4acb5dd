import { getScene } from '../../src/data/scenes';
import { getDistrict, listCities } from '../../src/data/story';

const districtIds = listCities().flatMap(city => city.districtIds);

describe.each(districtIds)('%s', districtId => {
  const district = getDistrict(districtId);
  const scene = getScene(districtId);

  test('has a sprite for every object', () => {
    const spriteNames = district.objects.map(object => object.sprite);
    expect(Object.keys(scene.sprites)).toEqual(expect.arrayContaining(spriteNames));
  });

  test('has a signboard exactly when the story has a sign', () => {
    expect(scene.sign !== null).toBe(district.signId !== null);
  });

  test('has a spot for every person', () => {
    expect(scene.spots.length).toBeGreaterThanOrEqual(district.characterIds.length);
  });
});
