import { screen } from '@testing-library/react-native';

/** CSS animations do not run in Jest, so this returns what Player gives the liquid. */
export function getLiquidProps() {
  return screen.UNSAFE_root.find((node) => node.props.drainAnimation !== undefined).props;
}

export function getDigits() {
  return screen.getByRole('timer');
}
