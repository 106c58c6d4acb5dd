import { getScene, listSceneIds } from '../../src/data/scenes';
import { getDistrict, listCities } from '../../src/data/story';

const drawnDistrictIds = listCities()
  .flatMap(city => city.districtIds)
  .filter(id => listSceneIds().includes(id));

describe.each(drawnDistrictIds)('the artwork of %s', districtId => {
  const district = getDistrict(districtId);
  const scene = getScene(districtId);

  test('has a sprite for each object', () => {
    const sprites = district.objects.map(object => object.sprite);
    expect(Object.keys(scene.sprites)).toEqual(expect.arrayContaining(sprites));
  });

  test('has a position for each person', () => {
    expect(scene.spots.length).toBeGreaterThanOrEqual(district.characterIds.length);
  });

  test('has a signboard exactly when the district has a sign', () => {
    expect(scene.sign !== null).toBe(district.signId !== null);
  });
});
