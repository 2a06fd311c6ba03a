import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { type CardStatusQuery, StatusCard } from '../common/StatusCard';

const COLLAPSED_ROW_COUNT = 3;

type Props<Item> = {
  title: string;
  items: Item[];
  query: CardStatusQuery;
  emptyMessage: string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Follows the rows once they are all shown. */
  footer?: ReactNode;
};

/** A card with the first of a contact's related records, which "See all" expands. */
export function ContactSection<Item>({ title, items, query, renderRow, ...props }: Props<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const action = {
    label: isExpanded ? 'Show fewer' : `See all ${items.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View>
      <SectionLabel
        title={title}
        action={items.length > COLLAPSED_ROW_COUNT ? action : undefined}
      />
      {items.length === 0 ? (
        <StatusCard query={query} emptyMessage={props.emptyMessage} />
      ) : (
        <Card isFlush>
          {visibleItems.map(renderRow)}
          {isExpanded && props.footer}
        </Card>
      )}
    </View>
  );
}
