import type { Visibility } from '@chatpace/contract';
import { t } from 'i18next';
import { Card, ListRow, Section, Stack } from '../common';

const OPTIONS = [
  ['private', 'lock-closed-outline'],
  ['public', 'globe-outline'],
] as const;

export function VisibilityChoice({
  value,
  onChange,
}: {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}) {
  return (
    <Section title={t('crews.whoCanJoin')}>
      <Stack gap="md" role="radiogroup" aria-label={t('crews.whoCanJoin')}>
        {OPTIONS.map(([option, icon]) => (
          <Card key={option} rows tinted={option === value}>
            <ListRow
              icon={icon}
              title={t(`crews.visibility.${option}`)}
              note={t(`crews.visibilityNote.${option}`)}
              choice={{ role: 'radio', on: option === value }}
              onPress={() => option !== value && onChange(option)}
            />
          </Card>
        ))}
      </Stack>
    </Section>
  );
}
