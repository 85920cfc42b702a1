import type { RaceParticipant } from '@chatpace/contract';
import { t } from 'i18next';
import { useIdentify } from '../../hooks/contexts';
import { corner, space, themed } from '../../theme';
import { Stack, Tap, Txt } from '../common';
import { Avatar } from '../people/Avatar';
import { useShowPerson } from '../people/PersonSheet';

export function Supporter({ userId, status }: Pick<RaceParticipant, 'userId' | 'status'>) {
  const showPerson = useShowPerson();
  const label = t(`races.statuses.${status}`);
  return (
    <Tap label={`${useIdentify()(userId).name}: ${label}`} onPress={() => showPerson(userId)}>
      <Stack row gap="sm" style={useStyles().chip}>
        <Avatar userId={userId} scale="sm" />
        <Txt kind="tag">{label}</Txt>
      </Stack>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  chip: { padding: space.hair, paddingRight: space.md, borderRadius: corner.pill, backgroundColor: palette.field },
}));
