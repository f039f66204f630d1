import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Badge } from '../../components/Badge';
import { MoodFace } from '../../components/MoodFace';
import { useTheme } from '../../contexts/ThemeContext';
import type { Level } from '../../domain/records';
import { applyOpacity, radii } from '../../theme';

interface Point {
  /** Fractions of the artwork's width and height. */
  x: number;
  y: number;
  face?: { level: Level; size: number };
}

const POINTS: Point[] = [
  { x: -0.02, y: 0.59 },
  { x: 0.18, y: 0.45, face: { level: 3, size: 52 } },
  { x: 0.4, y: 0.78, face: { level: 2, size: 52 } },
  { x: 0.61, y: 0.55, face: { level: 4, size: 56 } },
  { x: 0.83, y: 0.29, face: { level: 5, size: 70 } },
  { x: 1.04, y: 0.49 },
];

const FULL_SIZE_HEIGHT = 300;
/** In a shorter artwork, the badge would overlap the faces. */
const MIN_BADGE_HEIGHT = 220;

function buildCurvePath(width: number, height: number): string {
  return POINTS.map(({ x, y }, index) => {
    const previous = POINTS[index - 1];
    const end = `${x * width} ${y * height}`;
    if (!previous) return `M${end}`;
    const middleX = ((previous.x + x) / 2) * width;
    return `C${middleX} ${previous.y * height} ${middleX} ${y * height} ${end}`;
  }).join('');
}

/** Days that rise and fall around the usual range. It grows into the screen's free space. */
export function WelcomeArtwork() {
  const { colors, isLargeText } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const faceScale = Math.min(1, 0.45 + (0.55 * height) / FULL_SIZE_HEIGHT);
  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: colors.panel }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect
          y={height * 0.39}
          width={width}
          height={height * 0.3}
          fill={applyOpacity(colors.accent, 0.14)}
        />
        <Path
          d={buildCurvePath(width, height)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3.5}
        />
      </Svg>
      {POINTS.map(({ x, y, face }) => {
        if (!face) return null;
        const size = face.size * faceScale;
        const position = { left: x * width - size / 2, top: y * height - size / 2 };
        return (
          <View key={face.level} style={[styles.overlay, position]}>
            <MoodFace level={face.level} size={size} />
          </View>
        );
      })}
      {!isLargeText && height >= MIN_BADGE_HEIGHT && (
        <View style={[styles.overlay, styles.badge]}>
          <Badge label="Your usual" background="card" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 130, overflow: 'hidden', borderRadius: radii.sheet },
  overlay: { position: 'absolute' },
  badge: { right: 12, bottom: '33%' },
});
