import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, size, space, themed } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  text: string;
  note?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function Blank({ icon, text, note, children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.room}>
      <View style={styles.emblem}>
        <Icon name={icon} tone="accentText" scale="xl" />
      </View>
      <Txt kind="heading" centred>
        {text}
      </Txt>
      {!!note && (
        <Txt tone="quiet" centred>
          {note}
        </Txt>
      )}
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  room: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.wide },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.tint,
  },
}));
