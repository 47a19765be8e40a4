import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../../../src/components/ui';

test.each([
  [
    'ignores a quick tap at the position of another control’s tap',
    { timeStamp: 200, pageY: 500 },
    0,
  ],
  ['accepts a tap at that position a second later', { timeStamp: 1000, pageY: 500 }, 1],
  ['accepts a quick tap at another position', { timeStamp: 200, pageY: 560 }, 1],
])('ignoresDoubleTap %s', (title, { timeStamp, pageY }, expectedCallCount) => {
  const handlePress = jest.fn();
  render(
    <>
      <Touchable aria-label="Open" onPress={() => {}} />
      <Touchable aria-label="Confirm" ignoresDoubleTap onPress={handlePress} />
    </>,
  );
  fireEvent.press(screen.getByLabelText('Open'), {
    timeStamp: 0,
    nativeEvent: { pageX: 100, pageY: 500 },
  });

  fireEvent.press(screen.getByLabelText('Confirm'), {
    timeStamp,
    nativeEvent: { pageX: 100, pageY },
  });

  expect(handlePress).toHaveBeenCalledTimes(expectedCallCount);
});
