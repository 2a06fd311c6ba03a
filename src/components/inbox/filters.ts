import type { InboxFilters } from '../../api/conversations';
import type { User } from '../../api/users';
import type { ChannelKind } from '../../ui/ChannelGlyph';

type ScalarName = 'unread' | 'unanswered' | 'without_queue' | 'resolved_since';
type ListName = Exclude<keyof InboxFilters, ScalarName>;

/** One chip or tile. A list option can stand for several values, as WhatsApp does. */
export type FilterOption = {
  key: string;
  label: string;
  channel?: ChannelKind;
  user?: User;
  dotColor?: string;
} & ({ name: ScalarName; values?: undefined } | { name: ListName; values: string[] });

export function isOptionSelected(filters: InboxFilters, option: FilterOption): boolean {
  if (!option.values) return Boolean(filters[option.name]);
  return filters[option.name]?.some((value) => option.values.includes(value)) ?? false;
}

/** An unused filter is undefined, so that equal selections have equal query keys. */
export function toggleOption(filters: InboxFilters, option: FilterOption): InboxFilters {
  const wasSelected = isOptionSelected(filters, option);
  if (!option.values) return { ...filters, [option.name]: wasSelected ? undefined : true };

  const currentValues: string[] = filters[option.name] ?? [];
  const values = wasSelected
    ? currentValues.filter((value) => !option.values.includes(value))
    : [...currentValues, ...option.values].sort();
  return { ...filters, [option.name]: values.length > 0 ? values : undefined };
}

export function hasFilters(filters: InboxFilters): boolean {
  return Object.values(filters).some(Boolean);
}
