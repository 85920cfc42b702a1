import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { useLive } from '../../hooks/useLive';
import type { ShownMessage } from '../../stores/writes/chat';
import { corner, space, themed } from '../../theme';
import { Fact, ServerImage, Stack, Tap } from '../common';
import { Quote } from './Quote';

const WIDEST = 220;
const TALLEST = 280;
// As width over height. What is beyond these is cropped until it is opened.
const NARROWEST = 9 / 16;
const FLATTEST = 3;

/** A photo or a GIF, in a box that has its shape before it has loaded. */
export function Picture({ message }: { message: ShownMessage }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { photoFiles } = useAccount();
  const { kind, body, mediaUrl: path, senderId, replyToId, unsent } = message;
  const { name } = useIdentify()(senderId);
  const photoId = unsent?.message.photoId;
  const progress = useLive((live) => live.uploads[photoId ?? '']);
  const shape = clamp((message.mediaWidth ?? 1) / (message.mediaHeight ?? 1), NARROWEST, FLATTEST);
  const width = Math.min(WIDEST, TALLEST * shape);

  return (
    <Stack gap="xs" style={{ width }}>
      {!!replyToId && <Quote messageId={replyToId} />}
      <Tap
        label={kind === 'gif' ? t('chat.gifOf', { title: body }) : t('chat.photoBy', { name })}
        style={[styles.box, { height: width / shape }]}
        onPress={() => path && navigation.navigate('Photo', { path })}
      >
        {!!path && <ServerImage path={path} style={StyleSheet.absoluteFill} />}
        {!!photoId && (
          <Image source={photoFiles.uriOf(photoId)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
        {unsent && !unsent.refusal && (
          <View style={styles.state}>
            <Fact
              icon="time-outline"
              tone="text"
              text={
                progress === undefined
                  ? t('common.waiting')
                  : t('chat.sending', { percent: Math.round(progress * 100) })
              }
            />
          </View>
        )}
      </Tap>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  box: { overflow: 'hidden', borderRadius: corner.card, backgroundColor: palette.field },
  state: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
}));
