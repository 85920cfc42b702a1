import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../theme';
import { ConnectionNotice } from './ConnectionNotice';
import { RefusedWrites } from './RefusedWrites';
import { TopBar, type TopBarProps } from './TopBar';

export interface ScreenFrameProps extends TopBarProps {
  /** The conversation that this screen shows, which marks its own refused messages. */
  conversationId?: string;
  children: ReactNode;
}

/** The frame of every signed-in screen. */
export function Screen({ children, conversationId, ...bar }: ScreenFrameProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: aboveTabBar ? 0 : bottom }]}>
      <TopBar {...bar} />
      <ConnectionNotice />
      <RefusedWrites conversationId={conversationId} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  body: { flex: 1, overflow: 'hidden' },
}));
