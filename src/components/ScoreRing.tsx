import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { ANIMATION_MS, applyOpacity } from '../theme';
import { Text } from './Text';

const SIZE = 80;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

/** Returns a number that eases to `score`. An SVG stroke cannot use the native driver. */
function useAnimatedScore(score: number): number {
  const { isMotionReduced } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [currentScore, setCurrentScore] = useState(0);
  useEffect(() => {
    if (isMotionReduced) return;
    const listenerId = animatedValue.addListener(({ value }) => setCurrentScore(value));
    Animated.timing(animatedValue, {
      toValue: score,
      duration: ANIMATION_MS,
      useNativeDriver: false,
    }).start();
    return () => animatedValue.removeListener(listenerId);
  }, [animatedValue, score, isMotionReduced]);
  return isMotionReduced ? score : currentScore;
}

export function ScoreRing({ score }: { score: number }) {
  const { colors } = useTheme();
  const arcLength = (useAnimatedScore(score) / 100) * CIRCUMFERENCE;
  return (
    <View accessible role="img" aria-label={`Combined score ${score} of 100`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} r={RADIUS - STROKE_WIDTH / 2} fill={colors.card} />
        <Circle {...CIRCLE} fill="none" stroke={applyOpacity(colors.accent, 0.18)} />
        <Circle
          {...CIRCLE}
          fill="none"
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="title" maxScale={1}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
