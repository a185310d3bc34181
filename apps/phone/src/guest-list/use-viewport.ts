import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';

/** Until the list is measured, it is taken to have this share of the window. */
const LIKELY_SHARE = 0.66;

interface Viewport {
  /** The offsets between which rows are to be drawn. */
  from: number;
  to: number;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * Follows a scroll view in steps of one row, and returns it to the top when `subject` changes. There it draws only what
 * shows, which keeps a keystroke cheap. Once scrolled, it draws a screen more each way, to stay ahead of the thumb.
 */
export function useViewport(subject: unknown, step: number): Viewport {
  const ref = useRef<ScrollView>(null);
  const [steps, setSteps] = useState(Math.ceil((useWindowDimensions().height * LIKELY_SHARE) / step));
  const [scrolled, setScrolled] = useState({ subject, offset: 0 });
  const isScrolled = scrolled.offset > 0;
  const isStale = isScrolled && scrolled.subject !== subject;
  useLayoutEffect(() => {
    if (isStale) ref.current?.scrollTo({ y: 0, animated: false });
  }, [isStale]);

  const height = steps * step;
  const [offset, margin] = isScrolled && !isStale ? [scrolled.offset, height] : [0, step];
  return {
    from: offset - margin,
    to: offset + height + margin,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        const next = Math.max(Math.ceil(nativeEvent.contentOffset.y / step), 0) * step;
        setScrolled((last) => (last.offset === next && !isStale ? last : { subject, offset: next }));
      },
      onLayout({ nativeEvent: { layout } }) {
        // In a browser, a screen that another covers has no size, and cannot be scrolled until it is back.
        if (layout.height === 0) return;
        setSteps(Math.ceil(layout.height / step));
        if (isStale) ref.current?.scrollTo({ y: 0, animated: false });
      },
    },
  };
}
