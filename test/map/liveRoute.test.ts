import {
  createLiveRoute,
  MAX_BODY_VERTEX_COUNT,
  MAX_TAIL_VERTEX_COUNT,
} from '../../src/map/liveRoute';
import { toLonLat } from '../../src/map/routeFeatures';
import { buildAntimeridianTrack, generateTrack, getLines, getTotalLengthM } from './mapSupport';

/** Appends `points` one by one, and returns every state that the store published. */
function recordStates(points) {
  let emitEvent;
  const subscribeToTrack = (listener) => (emitEvent = listener);
  const { store } = createLiveRoute({ recorder: { subscribeToTrack } });
  const states = [];
  store.subscribe((state) => states.push(state));
  points.forEach((point) => emitEvent({ type: 'append', point, pauses: [] }));
  return { states, emitEvent };
}

function getMaxVertexCount(collections) {
  const counts = [...new Set(collections)].map((data) => getLines('route', data).flat().length);
  return counts.reduce((max, count) => Math.max(max, count));
}

describe('over a ride of eight hours', () => {
  const points = generateTrack(8 * 3600);
  const { states } = recordStates(points);

  test('the data sent with each fix stays bounded', () => {
    expect(getMaxVertexCount(states.map(({ tail }) => tail))).toBeLessThanOrEqual(
      MAX_TAIL_VERTEX_COUNT,
    );
  });

  test('the rest of the route stays bounded', () => {
    expect(getMaxVertexCount(states.map(({ body }) => body))).toBeLessThanOrEqual(
      MAX_BODY_VERTEX_COUNT,
    );
  });

  test('the rest of the route is sent with fewer than one fix in a hundred', () => {
    expect(new Set(states.map(({ body }) => body)).size).toBeLessThan(points.length / 100);
  });

  test('the simplified route keeps its length within 3 %', () => {
    const { body, tail } = states.at(-1);
    const drawnLengthM = getTotalLengthM(getLines('route', body, tail));

    expect(drawnLengthM / getTotalLengthM([points.map(toLonLat)])).toBeGreaterThan(0.97);
  });
});

test('the route runs unbroken from the first fix to the newest', () => {
  const points = generateTrack(500);
  const { body, tail } = recordStates(points).states.at(-1);
  const [bodyLine, tailLine] = getLines('route', body, tail);

  expect(bodyLine[0]).toEqual(toLonLat(points[0]));
  expect(bodyLine.at(-1)).toEqual(tailLine[0]);
  expect(tailLine.at(-1)).toEqual(toLonLat(points[499]));
});

test.each([60, MAX_TAIL_VERTEX_COUNT - 1, MAX_TAIL_VERTEX_COUNT, MAX_TAIL_VERTEX_COUNT + 1])(
  'a signal gap after fix %i stays dashed as the ride goes on',
  (fixCount) => {
    const points = generateTrack(600).toSpliced(fixCount, 60);
    const { body, tail } = recordStates(points).states.at(-1);

    expect(getLines('gap', body, tail)).toEqual([
      [points[fixCount - 1], points[fixCount]].map(toLonLat),
    ]);
  },
);

test('a reset without points clears the route', () => {
  const { states, emitEvent } = recordStates(generateTrack(300));
  emitEvent({ type: 'reset', points: [], pauses: [] });

  expect(getLines('route', states.at(-1).body, states.at(-1).tail)).toEqual([]);
});

test('a line across the 180° meridian does not circle the globe', () => {
  const { states } = recordStates(buildAntimeridianTrack());

  const [line] = getLines('route', states.at(-1).tail);

  expect(line.at(-1)[0]).toBeCloseTo(180.001, 6);
});
