import type { Gif } from '@chatpace/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { useAccount } from '../../hooks/contexts';
import { useDebounced } from '../../hooks/useDebounced';
import { corner, space, themed } from '../../theme';
import { closingSheet, Input, ServerImage, Stack, Tap, Txt, Unloaded } from '../common';

export function GifSheet({ onPick }: { onPick: (gif: Gif) => void }) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const { data: gifs, failureReason } = useQuery({
    ...useAccount().queries.gifs(useDebounced(typed.trim())),
    placeholderData: keepPreviousData,
  });

  return (
    <Stack gap="md">
      <Input
        label={t('chat.searchGifs')}
        placeholder={t('chat.searchGifs')}
        value={typed}
        onChangeText={setTyped}
        returnKeyType="search"
      />
      {!gifs && <Unloaded shape="rows" failure={failureReason} />}
      {gifs?.length === 0 && <Txt tone="quiet">{t('chat.noGifs')}</Txt>}
      <Stack row wrap>
        {gifs?.map((gif) => (
          <Tap key={gif.id} label={gif.title} style={styles.cell} onPress={closingSheet(() => onPick(gif))}>
            <ServerImage path={gif.url} style={[styles.gif, { aspectRatio: gif.width / gif.height }]} />
          </Tap>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  cell: { width: '50%', padding: space.xs },
  gif: { width: '100%', borderRadius: corner.field, backgroundColor: palette.field },
}));
