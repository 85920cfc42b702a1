import { Reach } from '@chatpace/contract';
import { t } from 'i18next';
import { Card, Labelled, ListRow } from '../common';

/** Which dates of a weekly run a change is for. */
export function ReachField({ value, onChange }: { value: Reach; onChange: (reach: Reach) => void }) {
  return (
    <Labelled label={t('runs.form.reach')}>
      <Card rows role="radiogroup" aria-label={t('runs.form.reach')}>
        {Reach.options.map((reach) => (
          <ListRow
            key={reach}
            title={t(`runs.reach.${reach}`)}
            choice={{ role: 'radio', on: reach === value }}
            onPress={() => onChange(reach)}
          />
        ))}
      </Card>
    </Labelled>
  );
}
