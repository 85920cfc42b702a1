import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Txt } from './Txt';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props) {
  return (
    <Stack gap="md">
      <Txt kind="section" tone="quiet" role="heading">
        {title}
      </Txt>
      {children}
    </Stack>
  );
}
