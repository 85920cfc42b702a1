import { t } from 'i18next';
import { corner, shadow, space, themed } from '../../theme';
import { Icon, Tap, UnreadBadge } from '../common';

export function JumpToLatest({ count, onPress }: { count: number; onPress: () => void }) {
  return (
    <Tap label={t('chat.jumpToLatest', { count })} onPress={onPress} style={useStyles().button}>
      <UnreadBadge count={count} />
      <Icon name="arrow-down" />
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: corner.pill,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
}));
