import { t } from 'i18next';
import { useState } from 'react';
import { ListRow } from '../../components/common';
import { CrewTabScreen } from '../../components/crews/CrewTabScreen';
import { MemberList } from '../../components/crews/MemberList';
import { useInviteLink } from '../../components/crews/useInviteLink';
import { PastRuns } from '../../components/runs/PastRuns';
import { TopTabs } from '../../components/shell/TopTabs';

export function MembersScreen() {
  const invite = useInviteLink();
  const [view, setView] = useState<'members' | 'past'>('members');
  return (
    <CrewTabScreen title={t('common.tabs.Members')}>
      <TopTabs titles={{ members: t('crews.people'), past: t('runs.pastRuns') }} value={view} onChange={setView} />
      {view === 'past' ? (
        <PastRuns />
      ) : (
        <MemberList
          top={
            invite && (
              <ListRow
                tone="accentText"
                icon="person-add-outline"
                title={t('crews.invite.someone')}
                onPress={invite.share}
              />
            )
          }
        />
      )}
    </CrewTabScreen>
  );
}
