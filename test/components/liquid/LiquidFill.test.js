import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { LiquidFill } from '../../../src/components/liquid';
import { MATERIAL_IDS } from '../../../src/domain/catalog';
import { buildDrainAnimation, MEASURED_AT_MS } from './buildDrainAnimation';

const FIRST_STEP = buildDrainAnimation();
const STEP_AFTER_SKIP = buildDrainAnimation({ measuredAtMs: MEASURED_AT_MS + 30000 });

function createLiquid(props) {
  return (
    <LiquidFill
      materialId="water"
      drainAnimation={FIRST_STEP}
      isSurfaceMoving
      isReduceMotionEnabled={false}
      {...props}
    />
  );
}

function listAnimatedViews() {
  return screen.UNSAFE_getAllByType(Animated.View);
}

function listAnimatedStyles() {
  return listAnimatedViews().map((view) => StyleSheet.flatten(view.props.style));
}

function listLoopPlayStates() {
  return listAnimatedStyles()
    .filter((style) => style.animationIterationCount === 'infinite')
    .map((style) => style.animationPlayState);
}

function getLevelStyle() {
  const levelView = listAnimatedViews().find((view) => view.props.testID === 'liquid-level');
  return StyleSheet.flatten(levelView.props.style);
}

function getStartTopPercent() {
  return parseFloat(getLevelStyle().transform[0].translateY);
}

describe.each(MATERIAL_IDS)('%s', (materialId) => {
  test('has at most 12 animated views', () => {
    render(createLiquid({ materialId }));

    expect(listAnimatedViews().length).toBeLessThanOrEqual(12);
  });

  test('animates only transform and opacity', () => {
    render(createLiquid({ materialId }));

    const keyframes = listAnimatedStyles().flatMap((style) => Object.values(style.animationName));
    expect(new Set(keyframes.flatMap(Object.keys))).toEqual(new Set(['transform', 'opacity']));
  });

  test('runs every loop while the surface moves', () => {
    render(createLiquid({ materialId }));

    expect(new Set(listLoopPlayStates())).toEqual(new Set(['running']));
  });

  test('pauses every loop when the surface stops', () => {
    render(createLiquid({ materialId }));

    screen.rerender(createLiquid({ materialId, isSurfaceMoving: false }));

    expect(new Set(listLoopPlayStates())).toEqual(new Set(['paused']));
  });

  test('has no loop under Reduce Motion', () => {
    render(createLiquid({ materialId, isReduceMotionEnabled: true }));

    expect(listLoopPlayStates()).toEqual([]);
  });
});

test('the liquid is hidden from screen readers', () => {
  render(createLiquid());

  const root = screen.getByTestId('liquid', { includeHiddenElements: true });
  expect(isHiddenFromAccessibility(root)).toBe(true);
});

test('the first frame shows the true level', () => {
  render(createLiquid({ drainAnimation: buildDrainAnimation({ fillFraction: 0.8 }) }));

  expect(getStartTopPercent()).toBe(20);
});

test('a new step refills from the level on screen', () => {
  render(createLiquid());

  screen.rerender(createLiquid({ drainAnimation: STEP_AFTER_SKIP }));

  expect(getStartTopPercent()).toBe(50);
});

test('a new step keeps every animated view mounted', () => {
  render(createLiquid());
  const initialViews = listAnimatedViews();

  screen.rerender(createLiquid({ drainAnimation: STEP_AFTER_SKIP }));

  expect(listAnimatedViews().every((view) => initialViews.includes(view))).toBe(true);
});

test('a change of another prop does not restart the drain', () => {
  render(createLiquid());
  const initialKeyframes = getLevelStyle().animationName;

  screen.rerender(createLiquid({ isSurfaceMoving: false, isReduceMotionEnabled: true }));

  expect(getLevelStyle().animationName).toBe(initialKeyframes);
});

test('an equal step restarts the drain with different keyframes', () => {
  render(createLiquid());
  const initialKeyframes = getLevelStyle().animationName;

  screen.rerender(createLiquid({ drainAnimation: { ...FIRST_STEP } }));

  expect(getLevelStyle().animationName).not.toEqual(initialKeyframes);
});

test('under Reduce Motion the drain is the same', () => {
  render(createLiquid());
  const expectedStyle = getLevelStyle();

  render(createLiquid({ isReduceMotionEnabled: true }));

  expect(getLevelStyle()).toEqual(expectedStyle);
});

test('under Reduce Motion a new step is full at once', () => {
  render(createLiquid({ isReduceMotionEnabled: true }));

  screen.rerender(createLiquid({ isReduceMotionEnabled: true, drainAnimation: STEP_AFTER_SKIP }));

  expect(getStartTopPercent()).toBeLessThanOrEqual(0);
});
