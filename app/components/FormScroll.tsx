import { createContext, useContext, useEffect, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../utils/theme';

const scrollNothing = (): void => {};
const RevealContext = createContext<(part: View) => void>(scrollNothing);

/** Scrolls a screen's or a sheet's content, and brings a problem into view when one appears. */
export function FormScroll({ children, ...props }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const scrolledBy = useRef(0);
  const [reveal] = useState(() => {
    let isRevealing = false;
    return (part: View): void => {
      // When several problems appear at once, scroll only to the first.
      if (isRevealing) return;
      isRevealing = true;
      requestAnimationFrame(() => {
        isRevealing = false;
        scroller.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
          part.measureInWindow((_partX, partTop, _partWidth, partHeight) => {
            // A part that has gone by now, or is on a covered screen, has no place to scroll to.
            if (!partHeight) return;
            const hiddenBelow = Math.max(0, partTop + partHeight + SPACE.sm - top - height);
            const by = Math.min(hiddenBelow, partTop - SPACE.sm - top);
            if (by !== 0) scroller.current?.scrollTo({ y: scrolledBy.current + by, animated: false });
          })
        );
      });
    };
  });
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolledBy.current = nativeEvent.contentOffset.y)}
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Keeps a problem in a sheet or a dialog from scrolling the screen behind it. */
export function AboveScroll({ children }: { children: ReactNode }): ReactElement {
  return <RevealContext value={scrollNothing}>{children}</RevealContext>;
}

/** Returns a ref for a view that must be seen whenever it has a new problem to show, or the same one after another `attempt`. */
export function useRevealed(problem: string | false | undefined, attempt?: unknown): RefObject<View | null> {
  const part = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (problem && part.current) reveal(part.current);
  }, [problem, attempt, reveal]);
  return part;
}
