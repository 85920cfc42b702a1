import { t } from 'i18next';
import { Button } from './Button';
import { closeSheet, closingSheet, showSheet } from './sheets';
import { Stack } from './Stack';
import { Txt } from './Txt';

interface Question {
  title: string;
  body: string;
  yes: string;
  no?: string;
  danger?: boolean;
}

/** Asks in a sheet, and acts on a yes. */
export function confirm({ title, body, yes, no = t('common.cancel'), danger }: Question, act: () => unknown) {
  showSheet(
    title,
    <Stack gap="xl">
      <Txt tone="quiet">{body}</Txt>
      <Stack gap="sm">
        <Button title={yes} look={danger ? 'danger' : 'filled'} onPress={closingSheet(act)} />
        <Button title={no} look="grey" onPress={closeSheet} />
      </Stack>
    </Stack>,
  );
}
