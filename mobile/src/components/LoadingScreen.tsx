import type { ComponentProps } from 'react';
import { Awaiting } from './Placeholder';
import { Screen } from './Screen';
import { Scroll } from './Scroll';

/** A screen whose record has not arrived. */
export function LoadingScreen({
  title,
  query,
}: { title: string } & ComponentProps<typeof Awaiting>) {
  return (
    <Screen title={title}>
      <Scroll>
        <Awaiting query={query} />
      </Scroll>
    </Screen>
  );
}
