import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { corner, space, themed } from '../../theme';
import { RoundButton, showSheet, Tap, Txt } from '../common';
import { type Composing, useChatPlace } from './chatContext';
import { GifSheet } from './GifSheet';
import { useSending } from './useSending';

interface Props {
  composing: Composing | null;
  onSent: () => void;
}

/** The input bar's buttons for photos and GIFs. */
export const Attachments = memo(function Attachments({ composing, onSent }: Props) {
  const { sendPhotos, sendGif } = useSending(useChatPlace().conversationId, composing, onSent);
  return (
    <>
      <RoundButton look="bare" icon="image-outline" label={t('chat.attachPhoto')} onPress={() => void sendPhotos()} />
      <Tap
        label={t('chat.sendGif')}
        onPress={() => showSheet(t('chat.gifs'), <GifSheet onPick={sendGif} />, { tall: true })}
      >
        <View style={useStyles().mark}>
          <Txt kind="caption" tone="quiet" allowFontScaling={false}>
            {t('chat.kinds.gif')}
          </Txt>
        </View>
      </Tap>
    </>
  );
});

const useStyles = themed((palette) => ({
  mark: {
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderWidth: 1.5,
    borderRadius: corner.xs,
    borderColor: palette.quiet,
  },
}));
