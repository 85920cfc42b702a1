import { splitMentions } from '@chatpace/contract';
import { t } from 'i18next';
import { View } from 'react-native';
import { useAccount, useIdentify } from '../../hooks/contexts';
import type { ShownMessage } from '../../stores/writes/chat';
import { corner, size, space, themed } from '../../theme';
import { Icon, LinkedText, Txt } from '../common';
import { useShowPerson } from '../people/PersonSheet';
import { Quote } from './Quote';

const FEW_EMOJI = /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f){1,6}$/u;

export function Bubble({ message, own }: { message: ShownMessage; own: boolean }) {
  const styles = useStyles();
  const identify = useIdentify();
  const showPerson = useShowPerson();
  const { userId } = useAccount();
  const { body, replyToId, editedAt, unsent, waiting, mentions } = message;

  return (
    <View style={[styles.bubble, mentions.includes(userId) && styles.mentioned, own && styles.own]}>
      {!!replyToId && <Quote messageId={replyToId} onOrange={own} />}
      <Txt kind={FEW_EMOJI.test(body) ? 'hero' : 'body'} tone={own ? 'ink' : 'text'}>
        {splitMentions(body).map((part, at) =>
          'text' in part ? (
            <LinkedText key={at} text={part.text} />
          ) : (
            <Txt key={at} kind="label" tone={own ? 'ink' : 'accentText'} onPress={() => showPerson(part.userId)}>
              @{identify(part.userId).name}
            </Txt>
          ),
        )}
      </Txt>
      {!!editedAt && (
        <Txt kind="caption" tone={own ? 'ink' : 'quiet'}>
          {t('chat.edited')}
        </Txt>
      )}
      {(waiting || (unsent && !unsent.refusal)) && (
        <View style={styles.clock}>
          <Icon name="time-outline" tone="quiet" scale="sm" label={t('common.waiting')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  bubble: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  mentioned: { borderColor: palette.tintLine, backgroundColor: palette.tint },
  own: { borderBottomRightRadius: corner.xs, borderColor: palette.accent, backgroundColor: palette.accent },
  clock: { position: 'absolute', left: -size.icon.sm - space.xs, bottom: space.xs },
}));
