import type { TopicId } from '../../domain/articles';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 140;

export interface Shape {
  path: string;
  /** From 0 (the card's colour) to 1 (the topic's colour). */
  tone: number;
  /** Draws the path as a line instead of filling it. */
  strokeWidth?: number;
}

function fillPath(path: string, tone: number): Shape {
  return { path, tone };
}

function strokePath(path: string, tone: number, strokeWidth: number): Shape {
  return { path, tone, strokeWidth };
}

function fillCircle(x: number, y: number, radius: number, tone: number): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return fillPath(`M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`, tone);
}

/** Fills the area below `ridgePath`, which runs from the left edge to the right edge. */
function fillGround(ridgePath: string, tone: number): Shape {
  return fillPath(`${ridgePath}V${SCENE_HEIGHT}H0Z`, tone);
}

function fillSparkle(x: number, y: number, radius: number, tone: number): Shape {
  const curve = `Q${x} ${y}`;
  return fillPath(
    `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}` +
      `${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`,
    tone,
  );
}

function fillCloud(x: number, y: number): Shape {
  return fillPath(`M${x} ${y}a9 9 0 0 1 1-18a15 15 0 0 1 28-4a11 11 0 0 1 5 22Z`, 0.3);
}

function createSprout(x: number, height: number, tone: number): Shape[] {
  const leaf = height * 0.42;
  const top = 122 - height;
  return [
    strokePath(`M${x} 128V${top}`, tone, 3),
    fillPath(`M${x} ${top + 2}q0 ${-leaf} ${leaf} ${-leaf}q0 ${leaf} ${-leaf} ${leaf}Z`, tone),
    fillPath(
      `M${x} ${top + leaf / 2}q0 ${-leaf} ${-leaf} ${-leaf}q0 ${leaf} ${leaf} ${leaf}Z`,
      tone,
    ),
  ];
}

const FAR_HILLS = fillGround('M0 108C40 84 84 90 126 103S214 110 256 92S330 78 360 94', 0.28);
const NEAR_HILLS = fillGround('M0 126C56 110 108 124 166 124S280 100 360 118', 0.44);

/** Each topic's shapes, back to front. */
export const TOPIC_SCENES: Record<TopicId, Shape[]> = {
  sleep: [
    fillCircle(180, 60, 42, 0.2),
    fillPath('M185 33a27 27 0 1 0 20 37a21.5 21.5 0 0 1-20-37Z', 1),
    fillSparkle(72, 40, 8, 0.6),
    fillSparkle(282, 32, 10, 0.6),
    fillCircle(112, 68, 2, 0.5),
    fillCircle(250, 62, 2, 0.5),
    fillCircle(322, 56, 2.5, 0.4),
    fillCircle(32, 66, 2, 0.4),
    FAR_HILLS,
    NEAR_HILLS,
  ],
  mood: [
    fillCircle(180, 88, 68, 0.22),
    fillCircle(180, 88, 51, 0.38),
    fillCircle(180, 88, 34, 1),
    fillCloud(56, 60),
    fillCloud(262, 52),
    { ...FAR_HILLS, tone: 0.46 },
    { ...NEAR_HILLS, tone: 0.64 },
  ],
  energyBalance: [
    fillGround('M0 104L52 62Q58 57 64 62L146 132H200L292 50Q298 45 304 50L360 98', 0.28),
    fillCircle(180, 60, 40, 0.22),
    fillPath('M188 29L157 67H176L172 91L203 53H184Z', 1),
    fillCloud(88, 42),
    NEAR_HILLS,
  ],
  calm: [
    fillCircle(180, 74, 54, 0.2),
    fillCloud(58, 52),
    fillCloud(272, 66),
    fillGround('M0 102Q30 92 60 102T120 102T180 102T240 102T300 102T360 102', 0.3),
    strokePath('M160 101H200', 1, 24),
    strokePath('M168 77H190', 0.8, 20),
    strokePath('M177 57.5H185', 0.6, 15),
    fillGround('M0 114Q30 124 60 114T120 114T180 114T240 114T300 114T360 114', 0.42),
    fillGround('M0 131Q30 123 60 131T120 131T180 131T240 131T300 131T360 131', 0.54),
  ],
  focus: [
    fillCircle(216, 70, 104, 0.19),
    fillCircle(216, 70, 74, 0.27),
    fillCircle(216, 70, 48, 0.42),
    fillCircle(216, 70, 27, 0),
    strokePath(
      'M-4 96C24 118 62 104 60 72S16 44 28 72S92 108 104 74S72 34 80 58S136 70 216 70',
      1,
      2.5,
    ),
    fillCircle(216, 70, 14, 1),
  ],
  connection: [
    fillCircle(180, 78, 62, 0.2),
    FAR_HILLS,
    fillCircle(157, 70, 13, 1),
    fillPath('M133 134V111a24 24 0 0 1 48 0V134Z', 1),
    fillCircle(201, 75, 12, 0.66),
    fillPath('M180 134V113a22 22 0 0 1 44 0V134Z', 0.66),
    fillPath('M182 52C164 41 172 27 182 36C192 27 200 41 182 52Z', 1),
    fillSparkle(78, 48, 7, 0.5),
    fillSparkle(288, 42, 9, 0.5),
    NEAR_HILLS,
  ],
  positiveMoments: [
    fillCircle(178, 62, 44, 0.22),
    fillSparkle(176, 63, 33, 1),
    fillSparkle(210, 36, 13, 0.75),
    fillSparkle(144, 88, 9, 0.75),
    fillSparkle(74, 44, 11, 0.5),
    fillSparkle(292, 54, 9, 0.5),
    fillCircle(108, 26, 2.5, 0.45),
    fillCircle(256, 70, 2.5, 0.45),
    fillCircle(36, 70, 2, 0.45),
    FAR_HILLS,
    NEAR_HILLS,
  ],
  habits: [
    fillCircle(250, 62, 46, 0.2),
    fillCloud(62, 50),
    FAR_HILLS,
    ...createSprout(84, 18, 0.6),
    ...createSprout(132, 32, 0.72),
    ...createSprout(186, 46, 0.85),
    ...createSprout(250, 62, 1),
    NEAR_HILLS,
  ],
  journaling: [
    FAR_HILLS,
    NEAR_HILLS,
    fillPath('M114 40H246a6 6 0 0 1 6 6V112a6 6 0 0 1-6 6H114a6 6 0 0 1-6-6V46a6 6 0 0 1 6-6Z', 1),
    fillPath('M179 38Q150 24 116 32V108Q150 101 179 113Z', 0),
    fillPath('M181 38Q210 24 244 32V108Q210 101 181 113Z', 0),
    strokePath('M128 50Q148 47 167 53M128 66Q148 63 167 69M128 82Q140 80 152 82', 0.5, 3),
    strokePath('M193 76C201 76 201 56 209 58S217 78 228 60', 1, 2.5),
    fillCircle(230, 56, 4, 1),
    fillSparkle(66, 48, 8, 0.5),
    fillSparkle(296, 40, 10, 0.5),
  ],
};
