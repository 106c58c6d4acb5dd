import { getScene, listSceneIds } from '../../src/data/scenes';
import { getDistrict, listCities } from '../../src/data/story';

const drawnDistrictIds = listCities()
  .flatMap(city => city.districtIds)
  .filter(districtId => listSceneIds().includes(districtId));

describe.each(drawnDistrictIds)('%s', districtId => {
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
