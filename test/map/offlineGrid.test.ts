import { act, renderHook } from '@testing-library/react-native';

import { createGrid, getCentralTile } from '../../src/map/grid';
import { useOfflineGrid } from '../../src/map/useOfflineGrid';
import { getTotalLengthM } from './mapSupport';

const VIEWPORT = { center: [11.398, 47.268], zoom: 14.3 };
const DISTANT_VIEWPORT = { center: [-122.47, 37.77], zoom: 14.3 };

async function renderGrid() {
  const { result } = await renderHook(useOfflineGrid);
  async function reportIdle(viewport, hasTiles) {
    const queryTileCoverage = jest.fn(async () => hasTiles);
    await act(() => result.current.handleIdle({ ...viewport, queryTileCoverage }));
    return queryTileCoverage;
  }
  return { getGrid: () => result.current.grid, reportIdle };
}

test('the grid is square on the ground', () => {
  const [meridian, parallel] = createGrid(getCentralTile(VIEWPORT)).features.map(({ geometry }) =>
    getTotalLengthM([geometry.coordinates]),
  );

  expect(meridian / parallel).toBeCloseTo(1, 2);
});

test.each([VIEWPORT, DISTANT_VIEWPORT])('the grid surrounds the centre $center', (viewport) => {
  const [meridian, parallel] = createGrid(getCentralTile(viewport)).features;
  const [[, north], [, south]] = meridian.geometry.coordinates;
  const [[west], [east]] = parallel.geometry.coordinates;
  const [lon, lat] = viewport.center;

  expect(Math.abs((lon - west) / (east - west) - 0.5)).toBeLessThan(0.11);
  expect(Math.abs((lat - south) / (north - south) - 0.5)).toBeLessThan(0.11);
});

test('the grid appears when the rider leaves the cached tiles', async () => {
  const { getGrid, reportIdle } = await renderGrid();
  await reportIdle(VIEWPORT, true);
  await reportIdle(DISTANT_VIEWPORT, false);

  expect(getGrid()).toEqual(createGrid(getCentralTile(DISTANT_VIEWPORT)));
});

test('the grid disappears when tiles arrive', async () => {
  const { getGrid, reportIdle } = await renderGrid();
  await reportIdle(VIEWPORT, false);
  await reportIdle(VIEWPORT, true);

  expect(getGrid()).toBeNull();
});

test('the grid is not rebuilt while the centre stays in one tile', async () => {
  const { getGrid, reportIdle } = await renderGrid();
  await reportIdle(VIEWPORT, false);
  const firstGrid = getGrid();
  await reportIdle(VIEWPORT, false);

  expect(getGrid()).toBe(firstGrid);
});

test('a tile known to have data is not queried again', async () => {
  const { reportIdle } = await renderGrid();
  await reportIdle(VIEWPORT, true);

  expect(await reportIdle(VIEWPORT, true)).not.toHaveBeenCalled();
});
