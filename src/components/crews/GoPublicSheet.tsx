import type { ComponentProps } from 'react';
import { t } from 'i18next';
import { View } from 'react-native';
import { Button, closeSheet, closingSheet, ListRow, Stack } from '../common';
import { PagePreview } from './PagePreview';

/** Tells an owner exactly what going public exposes. */
export function GoPublicSheet({
  onConfirm,
  ...preview
}: ComponentProps<typeof PagePreview> & { onConfirm: () => void }) {
  return (
    <Stack gap="sm">
      <ListRow icon="globe-outline" title={t('crews.goPublic.page')} note={t('crews.goPublic.pageNote')} />
      <PagePreview {...preview} />
      <View>
        <ListRow icon="people-outline" title={t('crews.goPublic.join')} note={t('crews.goPublic.joinNote')} />
        <ListRow icon="eye-off-outline" title={t('crews.goPublic.past')} note={t('crews.goPublic.pastNote')} />
      </View>
      <Button title={t('crews.goPublic.yes')} onPress={closingSheet(onConfirm)} />
      <Button look="grey" title={t('crews.goPublic.no')} onPress={closeSheet} />
    </Stack>
  );
}
