import { z } from 'zod';
import { wordsOf } from './pageParts';

const MOST_NODES = 2000;

const Words = z.string().catch('').transform(wordsOf);
const Venue = z.union([
  z.object({ address: z.object({ addressLocality: z.string().min(1) }) }).transform((at) => at.address.addressLocality),
  z.object({ address: z.string().min(1) }).transform((at) => at.address),
  z.object({ name: z.string() }).transform((at) => at.name),
  z.string(),
]);
const EventData = z.object({
  name: Words,
  description: Words,
  startDate: Words,
  location: z
    .preprocess((venues) => [venues].flat()[0], Venue)
    .transform(wordsOf)
    .catch(''),
});

function parsed(json: string): unknown {
  try {
    // Pages often break lines inside a string, which JSON forbids.
    return JSON.parse(json.replace(/[\n\r\t]/g, ' '));
  } catch {
    return null;
  }
}

/** The first few schema.org events in a page's JSON-LD, outermost first. */
export function eventsIn(linkedData: string[]) {
  const nodes = linkedData.map(parsed);
  const events = [];
  for (const node of nodes) {
    if (!node || typeof node !== 'object') continue;
    if ('@type' in node && JSON.stringify(node['@type']).includes('Event"')) events.push(node);
    else nodes.push(...(Object.values(node) as unknown[]).slice(0, MOST_NODES - nodes.length));
  }
  return events.slice(0, 5).map((event) => EventData.parse(event));
}
