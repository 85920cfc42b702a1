import type { Gif, NewMessage } from '@chatpace/contract';
import { useAccount } from '../../hooks/contexts';
import { useOfferPush } from '../../hooks/pushes';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { MediaPreview } from '../../stores/writes/chat';
import type { Composing } from './chatContext';

const PHOTOS_AT_ONCE = 10;

/** Puts text, photos and GIFs in the outbox, as a reply or an edit if one is being composed. */
export function useSending(conversationId: string, composing: Composing | null, onSent: () => void) {
  const { outbox, newId } = useAccount();
  const pickPhotos = usePhotoPicker();
  const offerPush = useOfferPush();

  function send(content: Partial<NewMessage>, media?: MediaPreview) {
    const message = {
      id: newId(),
      kind: 'text' as const,
      body: '',
      mentions: [],
      replyToId: composing?.message.id,
      ...content,
    };
    void outbox.add({ kind: 'chat.send', conversationId, message, media });
    onSent();
    offerPush();
  }

  return {
    sendText: (content: Pick<NewMessage, 'body' | 'mentions'>) => {
      if (composing?.mode !== 'edit') return send(content);
      if (content.body !== composing.message.body)
        void outbox.add({ kind: 'chat.edit', conversationId, messageId: composing.message.id, ...content });
      onSent();
    },
    sendPhotos: async () => {
      for (const { id, width, height } of await pickPhotos(PHOTOS_AT_ONCE)) {
        send({ kind: 'photo', photoId: id }, { mediaUrl: null, mediaWidth: width, mediaHeight: height });
      }
    },
    sendGif: ({ id, title, url, width, height }: Gif) =>
      send({ kind: 'gif', gifId: id, body: title }, { mediaUrl: url, mediaWidth: width, mediaHeight: height }),
  };
}
