import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives the handler as `onLayout`; 0 before its first layout. */
export function useLayoutWidth(): [
  width: number,
  handleLayout: (event: LayoutChangeEvent) => void,
] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
