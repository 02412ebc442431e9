import type { FlashcardRating } from '@flashcard-quiz/client/study/flashcard-queue';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet } from 'react-native';
import { useNativeDriver, useReducedMotion } from '@/platform/animation';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { RATING_LOOKS } from './rating-buttons';

const STARTS_AT = 12;
const COUNTS_AT = 90;
const FLICK = { distance: 40, speed: 0.6 };

interface Props {
  /** Off while the answer is unseen: a swipe then turns the card, and no rating is stamped on it. */
  rates: boolean;
  onSwipe: (rating: FlashcardRating) => void;
  children: ReactNode;
}

export function Swipeable({ rates, onSwipe, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const reduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [isDragged, setDragged] = useState(false);

  const { panHandlers } = useMemo(() => {
    const settle = () => {
      setDragged(false);
      Animated.spring(offset, { toValue: 0, bounciness: 0, speed: 20, useNativeDriver }).start();
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setDragged(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dx, vx }) {
        settle();
        const isFlick = Math.abs(dx) > FLICK.distance && vx * Math.sign(dx) > FLICK.speed;
        if (isFlick || Math.abs(dx) > COUNTS_AT) onSwipe(dx > 0 ? 'easy' : 'hard');
      },
    });
  }, [offset, onSwipe]);

  const tilt = reduced ? 0 : 4;
  const rotate = offset.interpolate({
    inputRange: [-300, 300],
    outputRange: [`${-tilt}deg`, `${tilt}deg`],
  });
  const stamp = (rating: FlashcardRating, direction: 1 | -1) => {
    const opacity = Animated.multiply(offset, direction).interpolate({
      inputRange: [STARTS_AT, COUNTS_AT],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    const backgroundColor = colors[RATING_LOOKS[rating].tone];
    return (
      <Animated.View aria-hidden style={[styles.stamp, { opacity, backgroundColor }]}>
        <Text variant="title" color="onFill">
          {t(`flashcards.${rating}`)}
        </Text>
      </Animated.View>
    );
  };

  return (
    <Animated.View
      {...panHandlers}
      style={[styles.frame, { transform: [{ translateX: offset }, { rotate }] }]}
    >
      {children}
      {rates && isDragged && stamp('hard', -1)}
      {rates && isDragged && stamp('easy', 1)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  stamp: {
    position: 'absolute',
    top: space.xxl,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
