import { NewReport } from '@chatpace/contract';
import { t } from 'i18next';
import { Field, toast, Txt } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useIdentify } from '../../hooks/contexts';

const ReportForm = NewReport.pick({ reason: true });

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { outbox, newId } = useAccount();
  const { name } = useIdentify()(params.userId);
  const { control, submit, leave } = useGuardedForm(ReportForm, { reason: '' });
  const send = submit(({ reason }) => {
    void outbox.add({ kind: 'profile.report', report: { ...params, id: newId(), reason } });
    toast(t('people.reported'));
    leave();
  });

  return (
    <FormScreen
      title={params.messageId ? t('people.reportMessage') : t('people.reportPerson', { name })}
      submit={{ title: t('people.sendReport'), onPress: send }}
    >
      <Txt tone="quiet">{t('people.reportNote', { name })}</Txt>
      <Field control={control} name="reason" multiline label={t('people.reportReason')} />
    </FormScreen>
  );
}
