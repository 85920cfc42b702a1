import type { Gif } from '@chatpace/contract';
import { t } from 'i18next';
import { View } from 'react-native';
import { corner, space, themed } from '../../theme';
import { showSheet, Tap, Txt } from '../common';
import { GifSheet } from './GifSheet';

export function GifButton({ onPick }: { onPick: (gif: Gif) => void }) {
  return (
    <Tap
      label={t('chat.sendGif')}
      onPress={() => showSheet(t('chat.gifs'), <GifSheet onPick={onPick} />, { tall: true })}
    >
      <View style={useStyles().mark}>
        <Txt kind="caption" tone="quiet" allowFontScaling={false}>
          {t('chat.kinds.gif')}
        </Txt>
      </View>
    </Tap>
  );
}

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
