import { type MeChanges, NOTIFY_TOGGLES, Units, zoneLabel } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useStore } from 'zustand';
import { Card, Icon, confirm, ListRow, Scroll, Section, Segments, SwitchRow } from '../../components/common';
import { showZonePicker } from '../../components/people/ZonePicker';
import { ProfileHead } from '../../components/profile/ProfileHead';
import { Screen } from '../../components/shell/Screen';
import { LegalLinks } from '../../components/signIn/LegalLinks';
import { useAccount, useGate, useMe } from '../../hooks/contexts';
import { useDebounced } from '../../hooks/useDebounced';
import { useWrites } from '../../hooks/useWrites';
import { deviceZone } from '../../hooks/region';
import { APPEARANCES } from '../../stores/gate';
import { countUnsent } from '../../stores/writes';
import { dotted } from '../../utils/dotted';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { choices, signOut } = useGate();
  const { outbox } = useAccount();
  const me = useMe();
  const appearance = useStore(choices, (chosen) => chosen.appearance);
  const waiting = useDebounced(useWrites('profile').some((write) => !write.refusal));
  const change = (changes: MeChanges) => void outbox.add({ kind: 'profile.update', changes });

  const pickZone = () =>
    showZonePicker({
      current: me.timeZone,
      onPick: (timeZone) => change({ timeZone, timeZonePinned: true }),
      extra: {
        title: t('profile.followPhone'),
        choice: { role: 'radio', on: !me.timeZonePinned },
        onPress: () => change({ timeZone: deviceZone() ?? me.timeZone, timeZonePinned: false }),
      },
    });

  function askToSignOut() {
    const count = countUnsent(outbox.entries);
    confirm(
      {
        title: t('profile.signOutTitle'),
        body: t('profile.signOutBody', { count }),
        yes: t('profile.signOut'),
        danger: count > 0,
      },
      signOut,
    );
  }

  return (
    <Screen
      title={t('common.tabs.Profile')}
      subtitle={waiting ? t('common.waiting') : undefined}
      mark={<Icon name="time-outline" tone="quiet" scale="sm" />}
      onBack={null}
    >
      <Scroll>
        <ProfileHead />
        <Card rows>
          <ListRow
            opens
            icon="person-outline"
            title={t('profile.name')}
            note={me.displayName}
            onPress={() => navigation.navigate('EditName')}
          />
          <ListRow
            opens
            icon="globe-outline"
            title={t('common.timeZone')}
            note={dotted(zoneLabel(me.timeZone), !me.timeZonePinned && t('profile.followsPhone'))}
            onPress={pickZone}
          />
          <ListRow
            opens
            icon="notifications-off-outline"
            title={t('mutes.screen')}
            onPress={() => navigation.navigate('Mutes')}
          />
          <ListRow
            opens
            icon="ban-outline"
            title={t('profile.blocked')}
            onPress={() => navigation.navigate('Blocked')}
          />
        </Card>
        <Section title={t('profile.units')}>
          <Segments
            label={t('profile.units')}
            value={me.units}
            onChange={(units) => change({ units })}
            segments={Units.options.map((value) => ({ value, title: t(`profile.unitNames.${value}`) }))}
          />
        </Section>
        <Section title={t('profile.theme')}>
          <Segments
            label={t('profile.theme')}
            value={appearance}
            onChange={(appearance) => void choices.setState({ appearance })}
            segments={APPEARANCES.map((value) => ({ value, title: t(`profile.themes.${value}`) }))}
          />
        </Section>
        <Section title={t('profile.notifications')}>
          <Card rows>
            {NOTIFY_TOGGLES.map((toggle) => (
              <SwitchRow
                key={toggle}
                title={t(`profile.${toggle}`)}
                note={t(`profile.${toggle}Note`)}
                on={me[toggle]}
                onChange={(on) => change({ [toggle]: on })}
              />
            ))}
          </Card>
        </Section>
        <Card rows>
          <ListRow icon="log-out-outline" title={t('profile.signOut')} onPress={askToSignOut} />
          <ListRow
            tone="error"
            icon="trash-outline"
            title={t('profile.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <LegalLinks />
      </Scroll>
    </Screen>
  );
}
