import { ListRow, type ListRowProps } from './ListRow';
import { spacing } from '../theme/tokens';

/** A row of a `<Card isFlush>`. */
export function CardRow(props: Omit<ListRowProps, 'gutter'>) {
  return <ListRow {...props} gutter={spacing.card} />;
}
