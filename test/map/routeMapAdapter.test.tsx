import { fireEvent, render, screen } from '@testing-library/react-native';

import { RouteMap } from '../../src/adapters/RouteMap';
import { createCollection } from '../../src/map/routeFeatures';

const mockSetStop = jest.fn();
const mockRenderSource = jest.fn((_props) => null);

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Map: ({ ref, ...props }) => <View testID="map" {...props} />,
    GeoJSONSource: (props) => mockRenderSource(props),
    Layer: () => null,
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop }));
      return null;
    },
  };
});

const TARGET = {
  center: [11.4, 47.3],
  zoom: 15,
  padding: { top: 1, right: 2, bottom: 3, left: 4 },
};
const BODY = { id: 'body', data: createCollection([]), layers: [] };

function createMap(props = {}) {
  return (
    <RouteMap
      scheme="dark"
      overlays={[]}
      camera={null}
      isInteractive
      onIdle={jest.fn()}
      {...props}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [600, { ...TARGET, duration: 600, easing: 'ease' }],
  [0, TARGET],
])(
  'a camera with durationMs %i is applied once the style has loaded',
  async (durationMs, expectedStop) => {
    await render(createMap({ camera: { ...TARGET, durationMs } }));
    await fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');

    expect(mockSetStop.mock.calls).toEqual([[expectedStop]]);
  },
);

test.each([
  [true, 1],
  [false, 0],
])('a move with userInteraction %s reports %i gestures', async (userInteraction, gestureCount) => {
  const onGesture = jest.fn();
  await render(createMap({ onGesture }));
  await fireEvent(screen.getByTestId('map'), 'regionWillChange', {
    nativeEvent: { userInteraction },
  });

  expect(onGesture).toHaveBeenCalledTimes(gestureCount);
});

test('an overlay is not serialized again while its data is unchanged', async () => {
  await render(createMap({ overlays: [BODY] }));
  await screen.rerender(createMap({ overlays: [{ ...BODY }] }));

  expect(mockRenderSource).toHaveBeenCalledTimes(1);
});

test.each(['light', 'dark'])('the %s style names no host but the tile service', async (scheme) => {
  await render(createMap({ scheme }));
  const origins = JSON.stringify(screen.getByTestId('map').props.mapStyle).match(/\w+:\/\/[^/]+/g);

  expect(new Set(origins)).toEqual(new Set(['https://tiles.openfreemap.org']));
});
