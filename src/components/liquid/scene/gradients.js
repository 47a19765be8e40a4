import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

function renderStops(stops) {
  return stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
}

/** A path filled from top to bottom. Each stop is `[offset, color, opacity]`. */
export function GradientPath({ d, stops }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {renderStops(stops)}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}
