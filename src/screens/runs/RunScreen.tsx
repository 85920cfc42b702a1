import { runPath } from '@chatpace/contract';
import { t } from 'i18next';
import { CrewChat } from '../../components/chat/CrewChat';
import { showMenu, Unloaded } from '../../components/common';
import { RunOverview } from '../../components/runs/RunOverview';
import { RunPhotos } from '../../components/runs/RunPhotos';
import { Screen } from '../../components/shell/Screen';
import { TopTabs } from '../../components/shell/TopTabs';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useCrew, useDevice } from '../../hooks/contexts';
import { useRun } from '../../hooks/runs';
import { fullDayLabel } from '../../utils/days';
import { dotted } from '../../utils/dotted';
import { clockLabel, dayOf } from '../../utils/zonedTime';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>) {
  const { crewId, runId, tab = 'details' } = route.params;
  const { share, serverUrl } = useDevice();
  const { userId } = useAccount();
  const crew = useCrew();
  const { run, failure } = useRun(runId);
  if (!run) {
    return (
      <Screen title={crew.name}>
        <Unloaded shape="cards" failure={failure} />
      </Screen>
    );
  }

  const leads = userId === run.createdBy || userId === crew.ownerId;
  const mayChange = leads && run.state === 'upcoming';
  const when = `${fullDayLabel(dayOf(run.startsAt, crew.timeZone))}, ${clockLabel(run.startsAt, crew.timeZone)}`;
  const showActions = () =>
    showMenu(run.title, [
      {
        icon: 'share-outline',
        title: t('common.share'),
        onPress: () => share(`${dotted(run.title, when, run.spot?.name)}\n${serverUrl}${runPath(runId)}`),
      },
      mayChange && {
        icon: 'create-outline',
        title: t(`runs.edit.${run.activity}`),
        onPress: () => navigation.navigate('RunForm', { crewId, editId: runId }),
      },
      {
        icon: 'copy-outline',
        title: t('runs.postAgain'),
        onPress: () => navigation.navigate('RunForm', { crewId, copyId: runId }),
      },
      mayChange && {
        icon: 'close-circle-outline',
        tone: 'error',
        title: t(`runs.cancel.${run.activity}`),
        onPress: () => navigation.navigate('CancelRun', { crewId, runId }),
      },
    ]);

  return (
    <Screen
      title={run.title}
      subtitle={crew.name}
      conversationId={tab === 'thread' ? run.conversationId : undefined}
      action={{ icon: 'ellipsis-horizontal', label: t('common.more'), onPress: showActions }}
    >
      <TopTabs
        value={tab}
        onChange={(chosen) => navigation.setParams({ tab: chosen })}
        titles={{
          details: t('runs.details'),
          thread: dotted(t('runs.thread'), run.threadCount),
          photos: t('runs.photos'),
        }}
      />
      {tab === 'details' && <RunOverview run={run} />}
      {tab === 'thread' && (
        <CrewChat conversationId={run.conversationId} emptyText={t('chat.emptyThread')} leadsRun={leads} />
      )}
      {tab === 'photos' && <RunPhotos run={run} onOpenThread={() => navigation.setParams({ tab: 'thread' })} />}
    </Screen>
  );
}
