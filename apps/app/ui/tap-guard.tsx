import { useEffect, useState, type ReactNode } from 'react';
import { Column } from './layout';

const DOUBLE_TAP = 300;

/**
 * Ignores taps for a moment after it mounts, so that the second half of a double tap cannot land
 * on a button that has just taken the place of another. Give it a key that changes with them.
 */
export function TapGuard({ children }: { children: ReactNode }) {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" style={{ pointerEvents: isReady ? 'auto' : 'none' }}>
      {children}
    </Column>
  );
}
