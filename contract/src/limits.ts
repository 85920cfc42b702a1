/** Sizes that both the forms and the server enforce. Text is measured in characters. */
export const LIMITS = {
  displayName: 40,
  crewName: 60,
  crewDescription: 500,
  slug: 40,
  runTitle: 80,
  paceNote: 60,
  runDetails: 20_000,
  cancelReason: 200,
  spotName: 60,
  spotNote: 300,
  raceName: 60,
  raceLocation: 80,
  raceDetails: 4000,
  link: 2000,
  messageBody: 4000,
  mentions: 50,
  reportReason: 1000,
  distanceKm: 5000,
  photoBytes: 10 * 1024 * 1024,
  photoEdge: 1600,
  photoPixels: 50_000_000,
  bodyBytes: 128 * 1024,
  frameBytes: 32 * 1024,
  messagePage: 50,
  catchUp: 200,
  pastRunPage: 20,
  /** Unread counts stop here, and show as "99+". */
  unread: 100,
} as const;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
