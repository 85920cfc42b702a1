import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ErrorText } from './ErrorText';
import { Stack } from './Stack';
import { Txt } from './Txt';

interface Props {
  label: string;
  optional?: boolean;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error below. */
export function Labelled({ label, optional, error, children }: Props) {
  return (
    <Stack gap="sm">
      <Txt kind="tag">{optional ? t('common.optional', { label }) : label}</Txt>
      {children}
      <ErrorText text={error} />
    </Stack>
  );
}
