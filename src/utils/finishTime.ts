const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "24:05" or "3:28:41". */
export function finishTimeLabel(seconds: number) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** Nobody runs or rides a kilometre faster, so a shorter "3:28" must mean hours and minutes. */
const FASTEST_SECONDS_PER_KM = 60;

/** Seconds from "3:28:41", "24.05" or "3h 28m". Null for no text, and NaN for text that is no time. */
export function readFinishTime(typed: string, distanceKm: number | null) {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (!text) return null;

  const [spelled, h = 0, m = 0, s = 0] =
    /^(?:(\d+)\s*h[a-z]*\s*)?(?:(\d+)\s*(?:m[a-z]*|$)\s*)?(?:(\d+)\s*(?:s[a-z]*)?)?$/.exec(text) ?? [];
  if (spelled) return Number(h) * 3600 + Number(m) * 60 + Number(s);

  if (!/^\d+(\s*[:.,\s]\s*[0-5]\d){1,2}$/.test(text)) return NaN;
  const parts = text.split(/\D+/).map(Number);
  const seconds = parts.reduce((sum, part) => sum * 60 + part);
  return parts.length === 2 && seconds < (distanceKm ?? 0) * FASTEST_SECONDS_PER_KM ? seconds * 60 : seconds;
}
