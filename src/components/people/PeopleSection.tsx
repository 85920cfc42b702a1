import { dotted } from '../../utils/dotted';
import { Card, Section } from '../common';
import { PeopleRows } from './PeopleRows';
import type { PersonRowProps } from './PersonRow';

/** People under a heading that counts them. With nobody, it shows nothing. */
export function PeopleSection({ title, rows }: { title: string; rows: PersonRowProps[] }) {
  if (rows.length === 0) return null;
  return (
    <Section title={dotted(title, rows.length)}>
      <Card rows role="group" aria-label={title}>
        <PeopleRows rows={rows} />
      </Card>
    </Section>
  );
}
