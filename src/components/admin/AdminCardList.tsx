import type { ReactNode } from 'react';

import { AdminList, type AdminListSource } from './AdminList';
import { adminTabs } from './adminTabs';
import { formatCount } from '../../lib/formatCount';
import { CardSection } from '../common/CardSection';

type Props<Item> = AdminListSource<Item> & { renderRow: (item: Item, index: number) => ReactNode };

/** A tab of Team admin whose rows share one card. */
export function AdminCardList<Item extends { name: string }>({
  renderRow,
  ...source
}: Props<Item>) {
  const { noun, description } = adminTabs[source.tab];

  return (
    <AdminList {...source}>
      {(items) => (
        <CardSection title={formatCount(items.length, noun)} hint={description}>
          {items.map(renderRow)}
        </CardSection>
      )}
    </AdminList>
  );
}
