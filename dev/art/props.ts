import { wave } from './mascot';
import { disc, flat, GOLD, INK, lettering, ORANGE, outlined, put, stroke, times, WHITE } from './svg';

// What moves takes `t`, which goes from 0 to 1 once a loop.

export const wind = (t: number) =>
  times(5, (n) => stroke(`M${250 - ((t + n * 0.37) % 1) * 310} ${20 + n * 24}h${26 + (n % 3) * 12}`, 5, WHITE));

export const rays = (t: number) =>
  `<g opacity=".4">${times(10, (n) => put(120, 76, flat('M0 0 170-27v54z', WHITE), (n + t) * 36))}</g>`;

export const rain = (t: number) =>
  times(16, (n) => {
    const fallen = ((t + n * 0.38) % 1) * 160;
    return stroke(`M${n * 18 + 8 - fallen / 3} ${fallen - 16}l-4 12`, 3.5, WHITE);
  });

export const confetti = (t: number) =>
  times(18, (n) => {
    const scrap = flat('M-5-2.5h10v5h-10z', [WHITE, ORANGE, INK][n % 3]);
    return put(6 + n * 13.5, ((t + n * 0.38) % 1) * 150 - 6, scrap, n * 50 + t * 180);
  });

export const burst = (radius: number, colour = INK) =>
  times(8, (n) => put(0, 0, stroke(`M${radius} 0h8`, 3.5, colour), n * 45 + 22));

export const mug = (t: number) =>
  times(3, (n) => stroke(`M${n * 14 - 14}-36q${7 * wave(t + n / 3)}-7 0-14t0-14`, 4, WHITE)) +
  stroke('M26-16c24-2 22 28-2 26', 6) +
  outlined('M-28-26h56v30a22 22 0 0 1-22 22h-12a22 22 0 0 1-22-22z', WHITE) +
  flat('M0 13C-22-2-8-16 0-6 8-16 22-2 0 13', ORANGE);

export const alarmClock = (t: number) =>
  put(
    0,
    0,
    stroke('M-11 15l-5 8M11 15l5 8') +
      outlined(disc(-13, -17, 8) + disc(13, -17, 8), GOLD) +
      outlined(disc(0, 0, 19), WHITE) +
      stroke('M0 0l-6 5', 3.5) +
      put(0, 0, stroke('M0 0v-12', 3), t * 360),
    12 * wave(3 * t),
  );

export const trophy =
  stroke('M-18-36c-18-2-14 20 4 20M18-36c18-2 14 20-4 20') +
  outlined('M-19-42h38v14q0 16-15 19v6l9 5h-26l9-5v-6q-15-3-15-19z', GOLD) +
  put(-1, -21, lettering('PB', 18));

const wheel = (t: number) =>
  times(3, (n) => put(0, 0, stroke('M-20 0h40', 2, WHITE), n * 60 + t * 120)) + stroke(disc(0, 0, 22), 5);

/** Its crank is at the origin. */
export const bicycle = (t: number) =>
  put(-38, 0, wheel(t)) +
  put(48, 0, wheel(t)) +
  stroke('M0 0h-38l24-30h52L0 0l-16-36M48 0 35-42h14c10 2 8 14-2 14', 4.5);

export const snores = (t: number) =>
  times(3, (n) => put((n + t) * 15, (n + t) * -14, lettering('z', 10 + (n + t) * 8)));

export const sweat = (t: number) =>
  times(2, (n) => {
    const flown = (t + n / 2) % 1;
    const drop = stroke('M0-7q9 11 0 12-9-1 0-12z', 2, INK, WHITE);
    return put(-34 * flown, 40 * flown * (flown - 0.7), drop, 110 - 80 * flown);
  });

export const chequeredFlag = (t: number) =>
  times(20, (n) => {
    const [column, row] = [n % 5, Math.floor(n / 5)];
    const top = row * 9 - 110 + column * wave(t - column / 5);
    return flat(`M${column * 9} ${top}h9v9h-9z`, n % 2 ? WHITE : INK);
  }) + stroke('M0 0v-112');
