import { memo } from 'react';
import { useIdentify } from '../../hooks/contexts';
import { Face, type FaceProps } from './Face';

export const Avatar = memo(function Avatar({ userId, scale }: { userId: string | null } & Pick<FaceProps, 'scale'>) {
  const { name, avatar, known } = useIdentify()(userId);
  return <Face id={known ? userId : null} name={name} photo={avatar} scale={scale} />;
});
