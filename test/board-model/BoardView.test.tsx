import { Canvas } from '@react-three/fiber';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { BoardView } from '../../src/board-model/BoardView';
import type { BoardViewProps } from '../../src/board-model/boardView.types';

// Jest has no GL context, UI runtime or accessibility settings.
jest.mock('@react-three/fiber', () => ({ Canvas: jest.fn() }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(),
}));

const SIBLING_TEXT = 'Battery';
const FLIP_LABEL = 'Show the underside of the board';

function renderBoardView(props: Partial<BoardViewProps> = {}) {
  return render(
    <GestureHandlerRootView>
      <BoardView model="MiniX" lightsOn={false} isVisible {...props} />
      <Text>{SIBLING_TEXT}</Text>
    </GestureHandlerRootView>,
  );
}

function getCanvasProps() {
  return jest.mocked(Canvas).mock.lastCall[0];
}

function getRollRad() {
  return Math.abs(getCanvasProps().children.props.motionStore.getState().rollRad);
}

beforeEach(() => {
  jest.mocked(Canvas).mockReset().mockReturnValue(null);
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => jest.restoreAllMocks());

test('describes the model and its headlights to a screen reader', async () => {
  await renderBoardView({ lightsOn: true });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Your Mini X board with grey wheels, seen from above. The headlights are on.',
  );
});

test('describes the underside after a flip', async () => {
  await renderBoardView();

  await fireEvent.press(screen.getByLabelText(FLIP_LABEL));

  expect(screen.getByRole('img')).toHaveAccessibleName(/battery and two motors/);
});

test.each([
  { isMotionReduced: false, expectedRollRad: 0 },
  { isMotionReduced: true, expectedRollRad: Math.PI },
])(
  'a flip starts at $expectedRollRad rad when Reduce Motion is $isMotionReduced',
  async ({ isMotionReduced, expectedRollRad }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    await renderBoardView();

    await fireEvent.press(screen.getByLabelText(FLIP_LABEL));

    expect(getRollRad()).toBe(expectedRollRad);
  },
);

test.each([
  { isVisible: true, expected: 'demand' },
  { isVisible: false, expected: 'never' },
])('the frame loop is $expected when isVisible is $isVisible', async ({ isVisible, expected }) => {
  await renderBoardView({ isVisible });

  expect(getCanvasProps().frameloop).toBe(expected);
});

describe('after a GL failure', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  test('a context that cannot be created leaves the rest of the screen', async () => {
    jest.mocked(Canvas).mockImplementation(() => {
      throw new Error('Error creating WebGL context');
    });

    await renderBoardView();

    expect(screen.getByText(SIBLING_TEXT)).toBeOnTheScreen();
  });

  test('a frame that cannot be drawn removes the 3D view', async () => {
    await renderBoardView();

    await act(() => getCanvasProps().children.props.onRenderError(new Error('Not implemented')));

    expect(screen.queryByLabelText(FLIP_LABEL)).toBeNull();
  });
});
