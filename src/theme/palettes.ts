const fixed = {
  accent: '#FF7A33',
  accentPressed: '#E86820',
  gold: '#FFD166',
  /** Text on orange, on gold and on the avatar colours, in either theme. */
  ink: '#111111',
  white: '#FFFFFF',
  black: '#000000',
};

export const lightPalette = {
  ...fixed,
  ground: '#FAFAFA',
  card: '#FFFFFF',
  field: '#F1F1F1',
  line: '#E5E5E5',
  text: '#111111',
  quiet: '#636363',
  accentText: '#B8480A',
  tint: '#FFF3EC',
  tintLine: '#FFC7A6',
  good: '#10B981',
  error: '#C62828',
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette;

export const darkPalette: Palette = {
  ...fixed,
  ground: '#050505',
  card: '#121212',
  field: '#1E1E1E',
  line: '#2A2A2A',
  text: '#F5F5F5',
  quiet: '#8A8A8A',
  accentText: '#FF7A33',
  tint: '#1D110A',
  tintLine: '#6E3616',
  good: '#34D399',
  error: '#F87171',
};

export const faceColours = [
  '#FFD166',
  '#A5D8FF',
  '#C9B8FF',
  '#9BE7C4',
  '#FFB088',
  '#FBB6D4',
  '#CDE990',
  '#99E3EA',
] as const;

export const shadow = {
  card: '0 1px 4px rgba(28, 25, 23, 0.05)',
  lifted: '0 4px 16px rgba(232, 104, 32, 0.35)',
} as const;
