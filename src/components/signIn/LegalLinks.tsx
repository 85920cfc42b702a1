import { t } from 'i18next';
import { useDevice } from '../../hooks/contexts';
import { Button, openLink, Stack } from '../common';

export function LegalLinks() {
  const { serverUrl } = useDevice();
  return (
    <Stack row centred gap="xxl">
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          look="bare"
          height="small"
          title={t(`signIn.${page}`)}
          onPress={() => openLink(`${serverUrl}/${page}`)}
        />
      ))}
    </Stack>
  );
}
