import { createFakeTime } from '../../dev/fakes/fakeTime';
import { createClock } from '../../src/device/clock';

function setUpDeadline() {
  const time = createFakeTime(0);
  const clock = createClock(time);
  const callback = jest.fn();
  return { time, clock, callback, cancel: clock.setDeadline(1000, callback) };
}

test('runs a deadline on its timer', () => {
  const { time, callback } = setUpDeadline();
  time.advance(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('runs an overdue deadline while timers are suspended', () => {
  const { time, clock, callback } = setUpDeadline();
  time.skip(1000);
  clock.runOverdueDeadlines();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not repeat an overdue deadline when timers resume', () => {
  const { time, clock, callback } = setUpDeadline();
  time.skip(1000);
  clock.runOverdueDeadlines();
  time.advance(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not run a deadline early', () => {
  const { time, clock, callback } = setUpDeadline();
  time.skip(999);
  clock.runOverdueDeadlines();

  expect(callback).not.toHaveBeenCalled();
});

test('does not run a cancelled deadline', () => {
  const { time, callback, cancel } = setUpDeadline();
  cancel();
  time.advance(1000);

  expect(callback).not.toHaveBeenCalled();
});
