import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ConversationState } from '../../components/chat/ConversationState';
import { useSummary } from '../../components/chat/useSummary';
import { Blank, Button, Card, Fact, List, Stack, Tap, Txt, Unloaded } from '../../components/common';
import { crewLabel } from '../../components/crews/crewLabel';
import { Face } from '../../components/people/Face';
import { Screen } from '../../components/shell/Screen';
import { Strip } from '../../components/shell/Strip';
import { useGate } from '../../hooks/contexts';
import { useConversations } from '../../hooks/conversations';
import { useCrews } from '../../hooks/crews';
import { space } from '../../theme';

export function CrewsScreen() {
  const navigation = useNavigation();
  const query = useCrews();
  const { conversations } = useConversations();
  const summarise = useSummary();
  const joining = useStore(useGate().choices, ({ invite }) => invite !== null);

  const actions = (
    <Stack gap="sm" style={styles.actions}>
      <Button icon="add" title={t('crews.create')} onPress={() => navigation.navigate('CreateCrew')} />
      <Button
        look="outlined"
        icon="link-outline"
        title={t('crews.join.title')}
        onPress={() => navigation.navigate('JoinCrew')}
      />
    </Stack>
  );

  return (
    <Screen title={t('common.tabs.Crews')} onBack={null}>
      {joining && (
        <Strip>
          <Fact icon="time-outline" tone="text" text={t('crews.join.pending')} />
        </Strip>
      )}
      {!query.data && <Unloaded shape="rows" failure={query.failureReason} />}
      {query.data?.length === 0 && (
        <Blank icon="people-outline" text={t('crews.empty')}>
          {actions}
        </Blank>
      )}
      {!!query.data?.length && (
        <List
          query={query}
          data={query.data}
          keyExtractor={(crew) => crew.id}
          ListFooterComponent={actions}
          renderItem={({ item: crew }) => {
            const chat = conversations.find(({ id }) => id === crew.conversationId);
            return (
              <Tap style={styles.crew} onPress={() => navigation.navigate('Crew', { crewId: crew.id })}>
                <Card>
                  <Stack row gap="md">
                    <Face id={crew.id} name={crew.name} scale="lg" />
                    <Stack fill gap="hair">
                      <Txt kind="heading" numberOfLines={2}>
                        {crew.name}
                      </Txt>
                      <Txt kind="note" tone="quiet">
                        {crewLabel(crew)}
                      </Txt>
                    </Stack>
                    {chat && <ConversationState conversation={chat} />}
                  </Stack>
                  {chat?.lastMessage && (
                    <Txt kind="note" tone="quiet" numberOfLines={1}>
                      {summarise(chat.lastMessage, true)}
                    </Txt>
                  )}
                </Card>
              </Tap>
            );
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  crew: { marginBottom: space.md },
  actions: { alignSelf: 'stretch', paddingTop: space.md },
});
