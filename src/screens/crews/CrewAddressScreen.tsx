import { crewPagePath, Slug } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, ErrorText, Fact, Field, Stack, Txt } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { useAccount, useCrew, useDevice } from '../../hooks/contexts';
import { changeCrew } from '../../hooks/crews';
import { useDebounced } from '../../hooks/useDebounced';
import { useOnlineAction } from '../../hooks/useOnlineAction';

const AddressForm = z.object({ slug: Slug });

export function CrewAddressScreen() {
  const { serverUrl } = useDevice();
  const account = useAccount();
  const crew = useCrew();
  const { form, control, submit, leave } = useGuardedForm(AddressForm, { slug: crew.slug ?? '' });
  const slug = Slug.safeParse(useWatch({ control, name: 'slug' })).data;
  const settled = useDebounced(slug) === slug;
  const check = useQuery({ ...account.queries.slug(crew.id, slug), enabled: settled }).data;
  const save = useOnlineAction((changes: { slug: string }) =>
    changeCrew(account, crew.id, changes).then(() => leave()),
  );

  return (
    <FormScreen
      title={t('crews.page.address')}
      error={save.error}
      submit={{ title: t('common.save'), busy: save.busy, onPress: submit(save.run) }}
    >
      <Txt tone="quiet">{t('crews.page.addressNote')}</Txt>
      <Stack gap="md">
        <Field
          control={control}
          name="slug"
          label={t('crews.page.address')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!!slug && <Txt kind="label">{serverUrl + crewPagePath(slug)}</Txt>}
        {check?.free && (
          <Fact icon="checkmark-circle" text={t(slug === crew.slug ? 'crews.page.current' : 'crews.page.free')} />
        )}
        {!!slug && check?.free === false && <ErrorText text={t('crews.page.taken')} />}
        {check?.free === false && (
          <Button
            look="grey"
            title={t('crews.page.use', { slug: check.suggestion })}
            onPress={() => form.setValue('slug', check.suggestion, { shouldDirty: true, shouldValidate: true })}
          />
        )}
      </Stack>
    </FormScreen>
  );
}
