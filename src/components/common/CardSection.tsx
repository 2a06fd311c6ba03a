import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hint } from './Hint';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';

type Props = { title: string; detail?: string; hint?: string; children: ReactNode };

/** A labelled card of CardRows. */
export function CardSection({ title, detail, hint, children }: Props) {
  return (
    <View>
      <SectionLabel title={title} detail={detail} />
      <Card isFlush>{children}</Card>
      {hint ? <Hint text={hint} /> : null}
    </View>
  );
}
