import { t } from 'i18next';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { ListRow, type ListRowProps } from '../common';
import { Avatar } from './Avatar';
import { useShowPerson } from './PersonSheet';

export type PersonRowProps = { userId: string | null } & Partial<ListRowProps>;

/** A person in a list. A tap opens their sheet, unless the row says otherwise. */
export function PersonRow({ userId, ...row }: PersonRowProps) {
  const { name } = useIdentify()(userId);
  const isMe = useAccount().userId === userId;
  const showPerson = useShowPerson();
  return (
    <ListRow
      lead={<Avatar userId={userId} scale="lg" />}
      title={isMe ? t('people.nameAndYou', { name }) : name}
      onPress={() => showPerson(userId)}
      {...row}
    />
  );
}
