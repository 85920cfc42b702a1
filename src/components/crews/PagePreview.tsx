import type { Crew, Run } from '@chatpace/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { whenLabel } from '../../utils/runLabels';
import { Card, Stack, Txt } from '../common';

interface Props {
  crew: Pick<Crew, 'name' | 'description' | 'memberCount' | 'timeZone'>;
  runs: Run[];
  children?: ReactNode;
}

const RUNS_SHOWN = 3;

/** All that a public crew's page tells a visitor. */
export function PagePreview({ crew: { name, description, memberCount, timeZone }, runs, children }: Props) {
  const now = useNow();
  const note = (text: string) => (
    <Txt kind="note" tone="quiet">
      {text}
    </Txt>
  );
  return (
    <Card role="group" aria-label={t('crews.page.preview')}>
      <Stack gap="xs">
        <Txt kind="title">{name}</Txt>
        {!!description && note(description)}
        {note(t('crews.members', { count: memberCount }))}
      </Stack>
      <Stack gap="sm">
        {runs.slice(0, RUNS_SHOWN).map((run) => (
          <Stack key={run.id} row gap="md">
            <Stack fill>
              <Txt kind="tag" numberOfLines={1}>
                {run.title}
              </Txt>
            </Stack>
            {note(whenLabel(run.startsAt, timeZone, now))}
          </Stack>
        ))}
        {runs.length > RUNS_SHOWN && note(t('crews.page.moreRuns'))}
        {runs.length === 0 && note(t('crews.page.noRuns'))}
      </Stack>
      {children}
    </Card>
  );
}
