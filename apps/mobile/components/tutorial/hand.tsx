import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { HAND } from '@/lib/theme/palette';

export const HAND_DP = { width: 72, height: 100 };
export const FINGERTIP_DP = { x: 27, y: 9 };

/** Left, top, width, height, corner radius, and a turn in degrees. */
type Shape = readonly [number, number, number, number, number, number?];

// A right hand from the back: the index finger out, three fingers curled, and the thumb.
const INDEX: Shape = [19.5, 3, 15, 62, 7.5];
const SKIN: Shape[] = [
  INDEX,
  [34, 29, 12.5, 34, 6.25],
  [45.5, 32.5, 12, 32, 6],
  [56.5, 38, 11, 30, 5.5],
  [19.5, 47, 48, 36, 18],
  [9.5, 44, 14, 39, 7, -34],
  [29, 68, 31, 20, 4],
];
const CUFF: Shape = [26, 85, 37, 12, 4];
const CREASES: Shape[] = [
  [33.6, 32, 1.4, 16, 1],
  [45.3, 35, 1.4, 14, 1],
  [56.2, 40, 1.4, 11, 1],
  [18.6, 52, 1.4, 10, 1],
];
const KNUCKLES: Shape[] = [
  [23.5, 27, 7, 1.1, 1],
  [24.5, 30, 5, 1.1, 1],
];
const NAIL: Shape = [22.7, 5.5, 8.6, 10.5, 4.2];

/** Shapes that overlap in one colour read as one. Grown by a margin, they are its outline. */
function paint(shapes: Shape[], colour: string, margin = 0, extra?: ViewStyle): ReactNode {
  return shapes.map(([left, top, width, height, corner, degrees = 0]) => (
    <View
      key={`${left} ${top}`}
      style={{
        position: 'absolute',
        left: left - margin,
        top: top - margin,
        width: width + 2 * margin,
        height: height + 2 * margin,
        borderRadius: corner + margin,
        backgroundColor: colour,
        transform: [{ rotate: `${degrees}deg` }],
        ...extra,
      }}
    />
  ));
}

/** Drawn from views, so that it is sharp at any density and needs no download. */
export function Hand(): ReactNode {
  return (
    <>
      {paint([...SKIN, CUFF], HAND.rim, 3)}
      {paint(SKIN, HAND.line, 1.4)}
      {paint(SKIN, HAND.skin)}
      {paint(CREASES, HAND.line)}
      {paint(KNUCKLES, HAND.line, 0, { opacity: 0.45 })}
      {paint([NAIL], HAND.nail)}
      {paint([CUFF], HAND.sleeve, 1, { borderTopWidth: 4, borderColor: HAND.cuff })}
    </>
  );
}

export function HandShadow(): ReactNode {
  return paint([...SKIN, CUFF], HAND.shadow, 1, { boxShadow: `0 0 6px 2px ${HAND.shadow}` });
}
