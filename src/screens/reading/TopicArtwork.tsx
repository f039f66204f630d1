import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { IconTile } from '../../components/IconTile';
import { useTheme } from '../../contexts/ThemeContext';
import type { TopicId } from '../../domain/articles';
import { areaIcons } from '../../theme';
import type { AreaColors } from '../../theme';
import { SCENE_HEIGHT, SCENE_WIDTH, TOPIC_SCENES } from './topicScenes';
import type { Shape } from './topicScenes';

const TOPIC_ICONS = { ...areaIcons, habits: 'sprout', journaling: 'feather' } as const;

function useTopicColors(topic: TopicId): AreaColors {
  const { areaColors, colors } = useTheme();
  if (topic === 'habits') return areaColors.calm;
  if (topic === 'journaling') return { color: colors.accent, tintSource: colors.accent };
  return areaColors[topic];
}

export function TopicTile({ topic }: { topic: TopicId }) {
  return <IconTile icon={TOPIC_ICONS[topic]} size={52} {...useTopicColors(topic)} />;
}

/** A decorative banner as wide as its parent. */
export function TopicArtwork({ topic }: { topic: TopicId }) {
  const { colors, tileOpacity } = useTheme();
  const { tintSource } = useTopicColors(topic);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect
          width={SCENE_WIDTH}
          height={SCENE_HEIGHT}
          fill={tintSource}
          opacity={tileOpacity * 0.8}
        />
        {TOPIC_SCENES[topic].map((shape, index) => (
          // The opaque first pass hides the shapes behind, so tones do not accumulate.
          <Fragment key={index}>
            <ShapePath shape={shape} color={colors.card} opacity={1} />
            <ShapePath shape={shape} color={tintSource} opacity={shape.tone} />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

function ShapePath({ shape, color, opacity }: { shape: Shape; color: string; opacity: number }) {
  if (!shape.strokeWidth) return <Path d={shape.path} fill={color} opacity={opacity} />;
  return (
    <Path
      d={shape.path}
      fill="none"
      stroke={color}
      strokeWidth={shape.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
});
