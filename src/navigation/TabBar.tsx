import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { t } from 'i18next';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Txt, UnreadBadge } from '../components/common';
import { CrewContext } from '../hooks/contexts';
import { useConversations } from '../hooks/conversations';
import { size, space, themed } from '../theme';

const TAB_GLYPHS = {
  Crews: 'people',
  MyRaces: 'ribbon',
  Inbox: 'chatbubble',
  Profile: 'person-circle',
  Board: 'calendar',
  Chat: 'chatbubbles',
  CrewRaces: 'ribbon',
  Spots: 'location',
  Members: 'people',
} as const;

/** Both tab bars: the one outside a crew, and the one inside. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const crewId = useContext(CrewContext)?.id ?? null;
  const unread = useConversations().conversations.reduce(
    (sum, each) => sum + (each.crewId === crewId ? each.unreadCount : 0),
    0,
  );

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, at) => {
        const name = route.name as keyof typeof TAB_GLYPHS;
        const on = at === state.index;
        const count = name === 'Chat' || name === 'Inbox' ? unread : 0;
        const [title, tone] = [t(`common.tabs.${name}`), on ? 'accentText' : 'quiet'] as const;
        function open() {
          void selectionAsync();
          navigation.navigate(name);
        }
        return (
          <Tap
            key={route.key}
            role="tab"
            aria-selected={on}
            label={count > 0 ? `${title}, ${t('common.unread', { count })}` : title}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={on ? TAB_GLYPHS[name] : `${TAB_GLYPHS[name]}-outline`} tone={tone} scale="lg" />
            <Txt kind="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Txt>
            <View style={styles.badge}>
              <UnreadBadge count={count} />
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, height: size.tabBar, alignItems: 'center', gap: space.hair },
  badge: { position: 'absolute', top: space.hair, left: '54%', transform: [{ scale: 0.8 }], transformOrigin: 'left' },
}));
