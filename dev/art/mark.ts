import { backdrop, flat, INK, lettering, ORANGE, put, stroke, svg, WHITE } from './svg';

/** A speech bubble whose back breaks into speed lines. */
const BUBBLE =
  'M-24-36H12a30 30 0 0 1 0 60H6L-15 39q-4 2-3-2l3-13h-9a6 6 0 0 1 0-12h3a6 6 0 0 0 0-12h-17a6 6 0 0 1 0-12h19a6 6 0 0 0 0-12h-5a6 6 0 0 1 0-12z';
const CHEVRONS = 'M-1-18 10-6-1 6M17-18 28-6 17 6';

/** The mark, centred on the origin. It fits a circle 100 across. */
const mark = (fill: string) =>
  `<g transform="skewX(-10)"><mask id="chevrons">${flat(BUBBLE, WHITE)}${stroke(CHEVRONS, 7.5, '#000')}</mask><g mask="url(#chevrons)">${flat(BUBBLE, fill)}</g></g>`;

const square = (side: number, share: number, fill: string, behind = '') =>
  svg(side, side, behind, put(side / 2, side / 2, mark(fill), 0, (side * share) / 100));

export const icon = square(1024, 0.78, INK, backdrop(ORANGE));

/** Android may crop all but the middle 66 of 108. */
export const adaptiveIcon = square(1024, 0.52, INK);

export const splashIcon = square(1024, 0.66, ORANGE);

export const notificationIcon = square(96, 1, WHITE);

export const favicon = square(64, 0.86, INK, backdrop(ORANGE, 14));

export const linkPreview = svg(
  1200,
  630,
  backdrop(ORANGE),
  put(600, 195, mark(INK), 0, 2.7),
  put(600, 435, lettering('Chatpace', 124)),
  put(600, 520, lettering('Your crew’s chat and run board', 38, INK, 700)),
);
