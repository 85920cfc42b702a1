import type { Run } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useStore } from 'zustand';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { corner, space, themed } from '../../theme';
import { Blank, Button, List, ServerImage, Tap, Unloaded } from '../common';

interface Props {
  run: Run;
  onOpenThread: () => void;
}

/** A thread's photos together. Until they are fetched, it shows those that the phone holds. */
export function RunPhotos({ run: { conversationId, threadCount }, onOpenThread }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const identify = useIdentify();
  const { queries, timelines } = useAccount();
  const query = useInfiniteQuery(queries.photos(conversationId));
  const held = useStore(timelines.store, (all) => all[conversationId]);
  const pages = query.data?.pages ?? (held ? [held] : []);
  if (pages.length === 0 && threadCount > 0) return <Unloaded shape="cards" failure={query.failureReason} />;

  const photos = pages
    .flatMap((page) => [...page.messages].reverse())
    .flatMap(({ id, kind, mediaUrl, senderId }) =>
      kind === 'photo' && mediaUrl ? { id, path: mediaUrl, senderId } : [],
    );
  if (photos.length === 0) {
    return (
      <Blank icon="images-outline" text={t('runs.noPhotos')}>
        <Button title={t('runs.openThread')} onPress={onOpenThread} />
      </Blank>
    );
  }
  return (
    <List
      query={query}
      data={photos}
      numColumns={3}
      keyExtractor={(photo) => photo.id}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item: { path, senderId } }) => (
        <Tap
          label={t('chat.photoBy', { name: identify(senderId).name })}
          style={styles.cell}
          onPress={() => navigation.navigate('Photo', { path })}
        >
          <ServerImage path={path} style={styles.photo} />
        </Tap>
      )}
    />
  );
}

const useStyles = themed((palette) => ({
  cell: { padding: space.hair },
  photo: { width: '100%', aspectRatio: 1, borderRadius: corner.sm, backgroundColor: palette.field },
}));
