import { useEffect, useRef, useState } from 'react';
import { Dimensions, type View } from 'react-native';
import { motion, size } from '../theme';

/**
 * Tells when the view that shows `soughtId` has scrolled in between the screen's bars.
 * A list draws rows well beyond its edges, and reuses a view for other ids.
 */
export function useInSight(soughtId: string | null) {
  const view = useRef<View>(null);
  const [seenId, setSeenId] = useState<string>();
  if (seenId && seenId !== soughtId) setSeenId(undefined);

  useEffect(() => {
    if (!soughtId) return;
    const look = () =>
      view.current?.measureInWindow((_left, top, _width, height) => {
        const half = Dimensions.get('window').height / 2;
        if (Math.abs(top + height / 2 - half) < half - 2 * size.tabBar) setSeenId(soughtId);
      });
    const timer = setInterval(look, motion.usual);
    return () => clearInterval(timer);
  }, [soughtId]);

  return [view, seenId === soughtId] as const;
}
