/** Text as it is compared in a search: without case or accents. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ');

/** Whether any word of `text` starts with what was typed, which may itself be several words. */
export const hasWordStarting = (text: string, typed: string) =>
  ` ${fold(text).replace(/[-_/]/g, ' ')}`.includes(` ${fold(typed).replace(/[-_/]/g, ' ')}`);

const collator = new Intl.Collator();

/** Alphabetical order. In Hermes, `localeCompare` makes a new collator for each pair. */
export const compareNames = (a: string, b: string) => collator.compare(a, b);
