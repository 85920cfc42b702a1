/** A 32-bit number that is the same for the same text on every phone (FNV-1a). */
export function seedOf(text: string) {
  let seed = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) seed = Math.imul(seed ^ text.charCodeAt(at), 0x01000193);
  return seed >>> 0;
}

/** The same one of `choices` for the same text. */
export function pickFor<T>(text: string, choices: readonly [T, ...T[]]): T {
  return choices[(seedOf(text) >>> 8) % choices.length] ?? choices[0];
}
