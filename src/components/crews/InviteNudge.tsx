import { t } from 'i18next';
import { useCrew } from '../../hooks/contexts';
import { space } from '../../theme';
import { Button, Card, ListRow } from '../common';
import { useInviteLink } from './useInviteLink';

/** Stands on the Board until a second member has joined. */
export function InviteNudge() {
  const invite = useInviteLink();
  if (useCrew().memberCount > 1 || !invite) return null;
  return (
    <Card rows style={{ marginBottom: space.md }}>
      <ListRow
        title={t('crews.invite.alone')}
        note={t('crews.invite.aloneNote')}
        action={<Button look="grey" height="small" title={t('crews.invite.action')} onPress={invite.share} />}
      />
    </Card>
  );
}
