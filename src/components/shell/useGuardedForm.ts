import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '../common';

/** A form that asks before what was typed is lost. Once it is saved, `leave` goes without asking. */
export function useGuardedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<Typed>,
  { startsUnsaved = false } = {},
) {
  const navigation = useNavigation();
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });
  const saved = useRef(false);

  usePreventRemove(form.formState.isDirty || startsUnsaved, ({ data }) => {
    const go = () => navigation.dispatch(data.action);
    if (saved.current) return go();
    confirm(
      {
        title: t('common.discardTitle'),
        body: t('common.discardBody'),
        yes: t('common.discard'),
        no: t('common.keepEditing'),
        danger: true,
      },
      go,
    );
  });

  function leave(go = () => navigation.goBack()) {
    // A slow answer can come when the user is already somewhere else.
    if (!navigation.isFocused()) return;
    saved.current = true;
    go();
  }

  /** A second tap on Save, while the screen slides away, saves nothing more. */
  const submit = (save: (values: Checked) => unknown) => () =>
    void form.handleSubmit((values) => saved.current || save(values))();

  /** For beside the button of a form so long that the field at fault may be out of sight. */
  const fault = Object.keys(form.formState.errors).length > 0 ? t('common.checkFields') : undefined;

  return { form, control: form.control, submit, leave, fault };
}
