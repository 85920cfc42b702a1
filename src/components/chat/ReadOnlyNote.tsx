import { t } from 'i18next';
import { Fact } from '../common';
import { Strip } from '../shell/Strip';

export const ReadOnlyNote = () => (
  <Strip>
    <Fact icon="lock-closed-outline" text={t('chat.readOnly')} />
  </Strip>
);
