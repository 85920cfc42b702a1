import { api, DraftSource, RaceFields } from '@chatpace/contract';
import { t } from 'i18next';
import { find } from 'linkifyjs';
import { z } from 'zod';
import { Button, Field, Txt } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import type { ScreenProps } from '../../config/routes';
import { useAccount } from '../../hooks/contexts';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { failedWith } from '../../services/failure';

const Description = z.object({ text: DraftSource.shape.text.unwrap().min(1) });

/** The assistant's step. Its draft opens in the form, and nothing is saved here. */
export function AddRaceScreen({ navigation, route: { params } }: ScreenProps<'AddRace'>) {
  const { call } = useAccount();
  const { control, submit, leave } = useGuardedForm(Description, { text: '' });
  const openForm = (start: ScreenProps<'RaceForm'>['route']['params']) =>
    leave(() => navigation.replace('RaceForm', { ...params, ...start }));

  const read = useOnlineAction(async ({ text }: { text: string }) => {
    const url =
      RaceFields.shape.sourceUrl.safeParse(find(text, 'url', { defaultProtocol: 'https' })[0]?.href).data ?? undefined;
    try {
      openForm({ draft: { ...(await call(api.draftRace, { body: { url, text } })), sourceUrl: url } });
    } catch (error) {
      if (!failedWith(error, 'unreadable_race')) throw error;
      openForm({ unreadable: true });
    }
  });

  return (
    <FormScreen
      title={t('races.add')}
      error={read.error}
      submit={{ title: t('races.assist'), icon: 'sparkles', busy: read.busy, onPress: submit(read.run) }}
    >
      <Txt tone="quiet">{t('races.assistNote')}</Txt>
      <Field
        control={control}
        name="text"
        multiline
        label={t('races.describe')}
        placeholder={t('races.describeHint')}
      />
      <Button look="outlined" title={t('races.byHand')} onPress={() => navigation.replace('RaceForm', params)} />
    </FormScreen>
  );
}
