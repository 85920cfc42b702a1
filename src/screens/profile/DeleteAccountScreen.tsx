import { t } from 'i18next';
import { useState } from 'react';
import { Card, confirm, PickerField, SwitchRow, Txt } from '../../components/common';
import { showPersonPicker } from '../../components/people/PersonPicker';
import { FormScreen } from '../../components/shell/FormScreen';
import { useAccount, useGate, useIdentify } from '../../hooks/contexts';
import { changeCrew, useCrews } from '../../hooks/crews';
import { useOnlineAction } from '../../hooks/useOnlineAction';

export function DeleteAccountScreen() {
  const { deleteAccount } = useGate();
  const account = useAccount();
  const identify = useIdentify();
  const [erase, setErase] = useState(false);
  const [successors, setSuccessors] = useState<Record<string, string>>({});
  const owned = useCrews().data?.filter(({ ownerId }) => ownerId === account.userId) ?? [];
  const toPassOn = owned.filter(({ memberCount }) => memberCount > 1);
  const going = owned.filter(({ memberCount }) => memberCount === 1).map(({ name }) => name);

  const remove = useOnlineAction(async () => {
    for (const { id } of toPassOn) await changeCrew(account, id, { ownerId: successors[id] });
    await deleteAccount(account, erase ? 'erase' : 'keep');
  });
  const ask = () =>
    confirm(
      {
        title: t('profile.delete.lastTitle'),
        body: t('profile.delete.lastBody'),
        yes: t('profile.delete.yes'),
        danger: true,
      },
      remove.run,
    );

  return (
    <FormScreen
      title={t('profile.delete.title')}
      error={remove.error}
      submit={{
        title: t('profile.delete.action'),
        look: 'danger',
        busy: remove.busy,
        disabled: toPassOn.some(({ id }) => !successors[id]),
        onPress: ask,
      }}
    >
      <Txt>{t('profile.delete.body')}</Txt>
      {going.length > 0 && <Txt>{t('profile.delete.crewsGo', { names: going.join(', ') })}</Txt>}
      <Card rows>
        <SwitchRow
          title={t('profile.delete.erase')}
          note={t('profile.delete.eraseNote')}
          on={erase}
          onChange={setErase}
        />
      </Card>
      {toPassOn.map(({ id, name }) => {
        const label = t('profile.delete.successor', { name });
        const pick = () =>
          showPersonPicker(label, (userId) => setSuccessors((chosen) => ({ ...chosen, [id]: userId })), id);
        return (
          <PickerField
            key={id}
            label={label}
            icon="key-outline"
            value={successors[id] ? identify(successors[id]).name : t('profile.delete.choose')}
            onPress={pick}
          />
        );
      })}
    </FormScreen>
  );
}
