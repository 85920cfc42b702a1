export const FIXED_DRAFT = {
  name: 'Heron Ridge Trail 30K',
  kind: 'trail',
  date: '2031-05-17',
  location: 'Bend',
  distanceKm: 30,
  details: 'One loop of forest singletrack.',
};

/** A `fetchPage` under which every link reads as `FIXED_DRAFT`. */
export async function fetchFixedDraft() {
  const { name, date, location, details } = FIXED_DRAFT;
  const event = { '@type': 'SportsEvent', name, startDate: date, location, description: details };
  return `<script type="application/ld+json">${JSON.stringify(event)}</script>`;
}
