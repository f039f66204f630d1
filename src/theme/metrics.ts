export const spacing = { screen: 16, card: 16, gap: 12, tight: 8 };

export const radii = { card: 22, panel: 26, row: 18, input: 16, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, button: 52 };

export const ANIMATION_MS = 200;
