import { zoneLabel } from '@chatpace/contract';
import zones from '@vvo/tzdb/raw-time-zones.json';
import { t } from 'i18next';
import { useState } from 'react';
import { dotted } from '../../utils/dotted';
import { hasWordStarting } from '../../utils/fold';
import { usableZone } from '../../utils/usableZone';
import { Input, type MenuItem, MenuRows, showSheet, Stack, Txt } from '../common';

interface Props {
  current: string;
  onPick: (zone: string) => void;
  /** Stands above the zones. */
  extra?: MenuItem;
}

const MOST_SHOWN = 25;
const ZONES = [
  ...zones,
  { name: 'UTC', countryName: 'Coordinated Universal Time', alternativeName: 'GMT', mainCities: [], group: ['UTC'] },
];

function ZonePicker({ current, onPick, extra }: Props) {
  const [typed, setTyped] = useState('');
  const words = typed.trim();
  const own = ZONES.find((zone) => zone.name === current) ?? ZONES.find((zone) => zone.group.includes(current));
  const found = ZONES.filter((zone) =>
    words
      ? hasWordStarting([zone.name, zone.countryName, zone.alternativeName, ...zone.mainCities].join(' '), words)
      : zone.countryName === own?.countryName,
  )
    .slice(0, MOST_SHOWN)
    // An older phone may not know the newest zones.
    .filter((zone) => usableZone(zone.name));

  const rows = found.map<MenuItem>((zone) => ({
    title: zoneLabel(zone.name),
    note: dotted(zone.countryName, zone.alternativeName),
    choice: { role: 'radio', on: zone === own && !(extra && extra.choice?.on) },
    onPress: () => onPick(zone.name),
  }));
  return (
    <Stack gap="sm">
      <Input
        label={t('common.searchZones')}
        placeholder={t('common.searchZones')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <MenuRows items={[!words && extra, ...rows]} />
      {!!words && found.length === 0 && <Txt tone="quiet">{t('common.noZones')}</Txt>}
    </Stack>
  );
}

export const showZonePicker = (props: Props) =>
  showSheet(t('common.timeZone'), <ZonePicker {...props} />, { tall: true });
