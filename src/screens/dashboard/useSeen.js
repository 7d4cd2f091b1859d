import { useState } from 'react';
import { Dimensions } from 'react-native';

/**
 * A chart costs more to draw than all the figures above it, and most looks at the dashboard never reach
 * one. This says whether a card can be seen, and gives the `onLayout` by which it finds out.
 */
export function useSeen(pageIsScrolled) {
  const [startsInView, setInView] = useState(false);
  function onLayout({ nativeEvent: { layout } }) {
    if (layout.height && layout.y < Dimensions.get('window').height) setInView(true);
  }
  return [startsInView || pageIsScrolled, onLayout];
}
