export const fonts = {
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
};

interface TextStyleToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

/** Returns the type scale with every size multiplied by `textScale`. */
export function createTypography(textScale: number) {
  const createToken = (fontFamily: string, size: number, lineHeight: number): TextStyleToken => ({
    fontFamily,
    fontSize: size * textScale,
    lineHeight: lineHeight * textScale,
    letterSpacing: size >= 20 ? -0.4 : 0,
  });
  return {
    display: createToken(fonts.extraBold, 44, 52),
    title: createToken(fonts.extraBold, 28, 34),
    heading: createToken(fonts.bold, 20, 26),
    subheading: createToken(fonts.bold, 16, 22),
    reading: createToken(fonts.medium, 17, 26),
    label: createToken(fonts.semiBold, 15, 21),
    body: createToken(fonts.medium, 15, 21),
    captionStrong: createToken(fonts.semiBold, 13, 18),
    caption: createToken(fonts.medium, 13, 18),
    small: createToken(fonts.medium, 12, 16),
  };
}

export type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
