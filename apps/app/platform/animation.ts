import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export const useNativeDriver = Platform.OS !== 'web';

let isReduced = false;

function subscribe(onChange: () => void) {
  const update = (reduced: boolean) => {
    isReduced = reduced;
    onChange();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

/** Reanimated has such a hook, but would add its whole weight to the website. */
export const useReducedMotion = () => useSyncExternalStore(subscribe, () => isReduced);
