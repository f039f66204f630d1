import type { AreaId } from '../domain/areas';
import type { Level } from '../domain/records';

export const lightColors = {
  background: '#F2F2FA',
  card: '#FFFFFF',
  inset: '#F2F2FA',
  border: '#E4E4F0',
  inputBorder: '#8A8A94',
  text: '#16161D',
  textSecondary: '#565664',
  textTertiary: '#6A6A78',
  accent: '#5566DD',
  accentText: '#4A5AD0',
  onAccent: '#FFFFFF',
  panel: '#E7EAFF',
  notice: '#FFF4DC',
  noticeText: '#8A5300',
  error: '#C81E1E',
  switchThumb: '#FFFFFF',
  segmentThumb: '#FFFFFF',
  backdrop: '#0F0F1680',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F0F16',
  card: '#1A1A24',
  inset: '#262633',
  border: '#2A2A38',
  inputBorder: '#7A7A85',
  text: '#F2F2F6',
  textSecondary: '#B8B8C6',
  textTertiary: '#9A9AAC',
  accent: '#9AA6FF',
  accentText: '#9AA6FF',
  onAccent: '#101018',
  panel: '#23274A',
  notice: '#3A2E12',
  noticeText: '#FBBF24',
  error: '#F87171',
  switchThumb: '#F2F2F6',
  segmentThumb: '#353B6B',
  backdrop: '#000000A6',
};

/** For icons and charts, never for text. Translucent fills derive from `tintSource`. */
export interface AreaColors {
  color: string;
  tintSource: string;
}

function createAreaColors(color: string, tintSource = color): AreaColors {
  return { color, tintSource };
}

export const lightAreaColors: Record<AreaId, AreaColors> = {
  sleep: createAreaColors('#6A55D8'),
  mood: createAreaColors('#B86A00', '#FFA400'),
  energyBalance: createAreaColors('#CC4F2B'),
  calm: createAreaColors('#0B8577'),
  focus: createAreaColors('#1F74CC'),
  connection: createAreaColors('#C5407F'),
  positiveMoments: createAreaColors('#54831A'),
};

export const darkAreaColors: Record<AreaId, AreaColors> = {
  sleep: createAreaColors('#B0A2FF'),
  mood: createAreaColors('#FFC55C'),
  energyBalance: createAreaColors('#FF9C7D'),
  calm: createAreaColors('#5BD6C4'),
  focus: createAreaColors('#7DBBFF'),
  connection: createAreaColors('#FF93C2'),
  positiveMoments: createAreaColors('#A9D86A'),
};

export const levelColors: Record<Level, string> = {
  1: '#B9B4F2',
  2: '#B4CDF7',
  3: '#BFE6DC',
  4: '#FFE3A1',
  5: '#FFC978',
};

/** Identical in light and dark. */
export const artworkColors = {
  faceInk: '#2B2A45',
  logoBackground: '#5566DD',
  logoLine: '#FFFFFF',
};

/** Appends an alpha channel to a `#RRGGBB` colour; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
