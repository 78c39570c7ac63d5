import { BATTERY_TYPES, BOARD_MODELS, RIDE_MODES } from '../../src/db/enums';
import { formatRange } from '../../src/format/measurements';
import { getRangeM, getRatedBaseRangeM } from '../../src/range/rangeTable';

/** Full-charge ranges from Beginner to Hyper, worked out from the rated figures. */
const EXPECTED_RANGES = {
  longboard: {
    standard: { metric: [12.5, 12, 11, 10, 9], imperial: [8, 7.5, 7, 6, 5.5] },
    large: { metric: [25.5, 24, 22, 20, 17.5], imperial: [15.5, 15, 13.5, 12.5, 11] },
  },
  mini: {
    standard: { metric: [7.5, 7.5, 6.5, 6, 5.5], imperial: [4.5, 4.5, 4, 3.5, 3.5] },
    large: { metric: [15, 14.5, 13, 12, 10.5], imperial: [9.5, 9, 8, 7.5, 6.5] },
  },
};

const CASES = BOARD_MODELS.flatMap((model) =>
  BATTERY_TYPES.flatMap((batteryType) =>
    (['metric', 'imperial'] as const).map((units) => ({ model, batteryType, units })),
  ),
);

test.each(CASES)('rates a $model with a $batteryType pack in $units units', (testCase) => {
  const { model, batteryType, units } = testCase;
  const baseRangeM = getRatedBaseRangeM(batteryType, model);

  const ranges = RIDE_MODES.map(
    (mode) => +formatRange(getRangeM(baseRangeM, 100, mode), units).value,
  );

  const deck = model.startsWith('Mini') ? 'mini' : 'longboard';
  expect(ranges).toEqual(
    EXPECTED_RANGES[deck][batteryType === 'Standard' ? 'standard' : 'large'][units],
  );
});

test('scales the range with the battery level', () => {
  expect(getRangeM(22_000, 50, 'Expert')).toBe(11_000);
});
