import { isDeliberateTap, noteScroll, touchWatchers } from './deliberate-tap';

let now = 0;
const fingers = (...heights) => ({ nativeEvent: { touches: heights.map((pageY) => ({ pageX: 30, pageY })) } });
const steps = {
  down: () => touchWatchers.onTouchStart(fingers(300)),
  second: () => touchWatchers.onTouchStart(fingers(300, 500)),
  tremble: () => touchWatchers.onTouchMove(fingers(304)),
  slide: () => touchWatchers.onTouchMove(fingers(340)),
  up: () => touchWatchers.onTouchEnd(fingers()),
  scroll: noteScroll,
};

beforeEach(() => void jest.spyOn(performance, 'now').mockImplementation(() => now));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['a tap', 'down 90 tremble up', true],
  ['a tap that is pressed before its end is reported', 'down 90', true],
  ['a drag', 'down 90 slide up', false],
  ['a tap that stops a scroll', 'down slide up 600 scroll 16 down 90 up', false],
  ['a tap once a scroll has ended', 'down slide up 600 scroll 300 down 90 up', true],
  ['a lingering touch', 'down 2000 up', false],
  ['a brush just after a lingering touch', 'down 2000 up 500 down 50 up', false],
  ['two touches at once', 'down second 90 up', false],
  ['a tap once the phone is out of the pocket', 'down second 90 up 2000 down 90 up', true],
  ['a click long after a drag', 'down slide up 2000', true],
])('%s (%s) checks in: %s', (_, script, expected) => {
  now += 60_000;
  for (const step of script.split(' ')) {
    if (steps[step]) steps[step]();
    else now += Number(step);
  }
  expect(isDeliberateTap()).toBe(expected);
});
