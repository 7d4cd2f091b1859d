import { useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand';

/** A page's `scroll`, kept where a change does not redraw the page, and the props that follow it. */
export function useScroll() {
  const [scroll] = useState(() => createStore(() => ({ offset: 0 })));
  const onScroll = ({ nativeEvent }) => scroll.setState({ offset: nativeEvent.contentOffset.y });
  return [scroll, { onScroll, scrollEventThrottle: 16 }];
}

/**
 * A chart costs more to draw than all the figures above it, and most looks at the dashboard never reach
 * one. This says whether a card has come into view with these `figures`, and gives the card's ref.
 */
export function useSeen(scroll, figures) {
  const card = useRef(null);
  const [seen, setSeen] = useState(null);
  if (seen && seen !== figures) setSeen(null);
  useEffect(() => {
    if (seen === figures) return;
    const look = () =>
      card.current.measureInWindow(
        (left, top) => top < Dimensions.get('window').height && setSeen(figures),
      );
    look();
    return scroll.subscribe(look);
  }, [scroll, seen, figures]);
  return [seen === figures, card];
}
