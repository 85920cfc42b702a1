import { Cancellation } from '@chatpace/contract';
import { t } from 'i18next';
import { Controller } from 'react-hook-form';
import { Field, Txt } from '../../components/common';
import { ReachField } from '../../components/runs/ReachField';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useCrew } from '../../hooks/contexts';
import { useRun } from '../../hooks/runs';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../utils/dotted';
import { whenLabel } from '../../utils/runLabels';

export function CancelRunScreen({ route }: ScreenProps<'CancelRun'>) {
  const { outbox } = useAccount();
  const { timeZone } = useCrew();
  const now = useNow();
  const { run } = useRun(route.params.runId);
  const { control, submit, leave } = useGuardedForm(Cancellation.required(), { reason: '', reach: 'this' });
  const title = t(`runs.cancel.${run?.activity ?? 'run'}`);
  const subtitle = run && dotted(whenLabel(run.startsAt, timeZone, now), run.title);

  const cancel = submit((cancellation) => {
    void outbox.add({ kind: 'run.cancel', ...route.params, cancellation });
    leave();
  });

  return (
    <FormScreen title={title} subtitle={subtitle} submit={{ title, look: 'danger', onPress: cancel }}>
      <Txt tone="quiet">{t('runs.cancelNote')}</Txt>
      <Field control={control} name="reason" optional label={t('runs.reason')} placeholder={t('runs.reasonHint')} />
      {!!run?.seriesId && (
        <Controller
          control={control}
          name="reach"
          render={({ field }) => <ReachField value={field.value} onChange={field.onChange} />}
        />
      )}
    </FormScreen>
  );
}
