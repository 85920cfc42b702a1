import type { Crew } from '@chatpace/contract';
import { t } from 'i18next';
import { dotted } from '../../utils/dotted';

/** "24 members · Private" */
export const crewLabel = ({ memberCount, visibility }: Crew) =>
  dotted(t('crews.members', { count: memberCount }), t(`crews.visibility.${visibility}`));
