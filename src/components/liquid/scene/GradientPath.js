import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** A path with a vertical gradient. Each stop is `[offset, color, opacity]`. */
export function GradientPath({ d, stops }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {stops.map(([offset, color, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
