import { GOING, type RsvpStatus, type Run } from '@chatpace/contract';
import { t } from 'i18next';
import type { ShownRun } from '../../stores/writes/runs';
import { space, type Tone } from '../../theme';
import { Stack, Tap } from '../common';
import { AvatarStack } from '../people/AvatarStack';
import { showPeople } from '../people/PeopleRows';

export const idsWith = (run: Run, status: RsvpStatus) =>
  run.rsvps.filter((rsvp) => rsvp.status === status).map((rsvp) => rsvp.userId);

/** Who is In, and who is Considering. A tap lists them. */
export function Attendees({ run, on }: { run: ShownRun; on?: Tone }) {
  const [going, considering] = [idsWith(run, 'in'), idsWith(run, 'considering')];
  const stack = { on, arriving: run.rsvpWaiting };
  const list = () =>
    showPeople(
      run.title,
      GOING.flatMap((status) => idsWith(run, status).map((userId) => ({ userId, note: t(`runs.rsvp.${status}`) }))),
    );

  return (
    <Tap onPress={list} disabled={going.length + considering.length === 0}>
      <Stack row wrap spread style={{ columnGap: space.sm }}>
        <AvatarStack {...stack} userIds={going} caption={t('runs.countIn', { count: going.length })} />
        {considering.length > 0 && (
          <AvatarStack
            {...stack}
            userIds={considering}
            most={2}
            caption={t('runs.countConsidering', { count: considering.length })}
          />
        )}
      </Stack>
    </Tap>
  );
}
