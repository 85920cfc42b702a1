import type { TextStyle } from 'react-native';

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, wide: 32, huge: 40 } as const;

export const corner = { xs: 6, sm: 10, field: 14, card: 18, sheet: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  touch: 44,
  round: 40,
  tabBar: 60,
  emblem: 64,
  control: { small: 36, medium: 48, large: 56 },
  icon: { xs: 12, sm: 16, md: 20, lg: 24, xl: 28 },
  face: { sm: 28, md: 32, lg: 44, xl: 80 },
} as const;

export const motion = { quick: 100, usual: 200, slow: 300, spring: { damping: 15, stiffness: 150, mass: 1 } } as const;

const figure = { fontWeight: '900', fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const typeScale = {
  wordmark: { fontSize: 56, lineHeight: 66, fontWeight: '900', letterSpacing: -2.5 },
  hero: { ...figure, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  figure: { ...figure, fontSize: 20, lineHeight: 24 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '800', letterSpacing: -0.2 },
  input: { fontSize: 17, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  section: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 1.3, textTransform: 'uppercase' },
  tab: { fontSize: 10, lineHeight: 13, fontWeight: '700' },
  emoji: { fontSize: 24, lineHeight: 30 },
} satisfies Record<string, TextStyle>;
