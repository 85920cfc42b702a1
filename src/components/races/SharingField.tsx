import { t } from 'i18next';
import { useCrews } from '../../hooks/crews';
import { Card, Labelled, ListRow, Txt } from '../common';

/** Which crews see a race. None is "Only me". */
export function SharingField({ value, onChange }: { value: string[]; onChange: (crewIds: string[]) => void }) {
  const { data: crews = [] } = useCrews();
  const toggle = (crewId: string) =>
    onChange(value.includes(crewId) ? value.filter((id) => id !== crewId) : [...value, crewId].sort());

  return (
    <Labelled label={t('races.form.seenBy')}>
      <Card rows>
        <ListRow
          icon="lock-closed-outline"
          title={t('races.onlyMe')}
          choice={{ role: 'checkbox', on: value.length === 0 }}
          onPress={() => onChange([])}
        />
        {crews.map(({ id, name, visibility }) => (
          <ListRow
            key={id}
            icon="people-outline"
            title={name}
            note={visibility === 'public' ? t('races.form.publicCrew') : null}
            choice={{ role: 'checkbox', on: value.includes(id) }}
            onPress={() => toggle(id)}
          />
        ))}
      </Card>
      {value.length > 0 && (
        <Txt kind="note" tone="quiet">
          {t('races.form.seenByNote')}
        </Txt>
      )}
    </Labelled>
  );
}
