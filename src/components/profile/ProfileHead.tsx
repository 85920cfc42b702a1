import { t } from 'i18next';
import { useAccount, useIdentify, useMe } from '../../hooks/contexts';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { showMenu, Stack, Tap, Txt } from '../common';
import { Avatar } from '../people/Avatar';

const AVATAR_EDGE = 512;

export function ProfileHead() {
  const { outbox } = useAccount();
  const me = useMe();
  const { name, avatar } = useIdentify()(me.id);
  const pickPhotos = usePhotoPicker();
  const setAvatar = (avatarId: string | null) => outbox.add({ kind: 'profile.update', changes: { avatarId } });
  const pick = () => void pickPhotos(1, AVATAR_EDGE).then(([photo]) => photo && setAvatar(photo.id));
  const choose = () =>
    showMenu(t('profile.changePhoto'), [
      { icon: 'image-outline', title: t('profile.pickPhoto'), onPress: pick },
      { icon: 'trash-outline', tone: 'error', title: t('profile.removePhoto'), onPress: () => setAvatar(null) },
    ]);
  const action = t(avatar ? 'profile.changePhoto' : 'profile.addPhoto');

  return (
    <Tap label={action} onPress={avatar ? choose : pick}>
      <Stack row gap="lg">
        <Avatar userId={me.id} scale="xl" />
        <Stack fill gap="hair">
          <Txt kind="title">{name}</Txt>
          <Txt kind="note" tone="quiet">
            {me.email}
          </Txt>
          <Txt kind="tag" tone="accentText">
            {action}
          </Txt>
        </Stack>
      </Stack>
    </Tap>
  );
}
