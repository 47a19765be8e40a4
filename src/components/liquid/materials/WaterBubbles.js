import { Bubble } from '../scene/Bubble';
import { SCENE_HEIGHT, SURFACE_AMPLITUDE } from '../scene/geometry';
import { hashNumber } from '../scene/hashNumber';
import { Layer } from '../scene/Layer';
import { createEvenKeyframes, createLoop } from '../scene/loops';

// A group holds the same bubbles twice, one scene height apart, so it rises without a seam.
const GROUP_EDGES = { top: SURFACE_AMPLITUDE, bottom: SURFACE_AMPLITUDE + 2 * SCENE_HEIGHT };

const SWAY_POINTS = 5;
const SWAYS_PER_RISE = 4;
const RISE_SEGMENT_COUNT = 50;

const RISE_KEYFRAMES = createEvenKeyframes(
  Array.from({ length: RISE_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / RISE_SEGMENT_COUNT;
    const translateX = SWAY_POINTS * Math.sin(2 * Math.PI * ((SWAYS_PER_RISE * progress) % 1));
    return { transform: [{ translateX }, { translateY: `${-50 * progress}%` }] };
  }),
);

function createBubbleGroup({ seed, bubbleCount, diameters, durationMs }) {
  const bubbles = Array.from({ length: 2 * bubbleCount }, (_, rowIndex) => {
    const bubbleIndex = rowIndex % bubbleCount;
    const rowOffset = 0.7 * hashNumber(seed + bubbleIndex + 0.3);
    return {
      left: `${3 + 92 * hashNumber(seed + bubbleIndex)}%`,
      top: `${(50 * (rowIndex + rowOffset)) / bubbleCount}%`,
      diameter: diameters[bubbleIndex % diameters.length],
    };
  });
  return { bubbles, loop: createLoop(RISE_KEYFRAMES, durationMs) };
}

const BUBBLE_GROUPS = [
  { seed: 3, bubbleCount: 10, diameters: [5, 8, 6], durationMs: 34000 },
  { seed: 41, bubbleCount: 6, diameters: [14, 11, 18, 10], durationMs: 21000 },
].map(createBubbleGroup);

export function WaterBubbles({ palette }) {
  return BUBBLE_GROUPS.map(({ bubbles, loop }, groupIndex) => (
    <Layer key={groupIndex} {...GROUP_EDGES} loop={loop}>
      {bubbles.map((bubble) => (
        <Bubble key={bubble.top} {...bubble} palette={palette} />
      ))}
    </Layer>
  ));
}
