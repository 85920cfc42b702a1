import { RaceStatus } from '@chatpace/contract';
import { t } from 'i18next';
import type { MenuItem } from '../common';

export const statusChoices = (current: RaceStatus | null | undefined, onPick: (status: RaceStatus) => unknown) =>
  RaceStatus.options.map<MenuItem>((status) => ({
    title: t(`races.statuses.${status}`),
    choice: { role: 'radio', on: status === current },
    onPress: () => onPick(status),
  }));
