import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { closingSheet, showSheet } from './sheets';

export type MenuItem = (Omit<ListRowProps, 'onPress'> & { onPress: () => unknown }) | false | undefined | null;

export function MenuRows({ items }: { items: MenuItem[] }) {
  return (
    <View>{items.map((item, at) => item && <ListRow key={at} {...item} onPress={closingSheet(item.onPress)} />)}</View>
  );
}

/** A sheet of things to do or to choose from. */
export const showMenu = (title: string, items: MenuItem[]) => showSheet(title, <MenuRows items={items} />);
