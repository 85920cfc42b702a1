import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCrew } from '../../hooks/contexts';
import type { ShownRun } from '../../stores/writes/runs';
import { corner, space, themed } from '../../theme';
import { printDay } from '../../utils/days';
import { dotted } from '../../utils/dotted';
import { dayOf } from '../../utils/zonedTime';
import { Fact, Icon, Stack, Tap, Txt } from '../common';

export function CancelledNotice({ run }: { run: ShownRun }) {
  const navigation = useNavigation();
  const day = printDay(dayOf(run.startsAt, useCrew().timeZone), 'EEE d');
  return (
    <Tap style={useStyles().notice} onPress={() => navigation.navigate('Run', { crewId: run.crewId, runId: run.id })}>
      <Stack row gap="sm">
        <Icon name="close-circle" tone="error" />
        <Txt kind="tag" numberOfLines={1}>
          {dotted(t('runs.cancelledNotice', { day, title: run.title }), run.cancelReason)}
        </Txt>
      </Stack>
      {run.waiting && <Fact icon="time-outline" text={t('common.notSeenYet')} />}
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  notice: {
    gap: space.xs,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    backgroundColor: palette.field,
  },
}));
