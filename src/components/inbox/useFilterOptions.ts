import { type FilterOption, isOptionSelected } from './filters';
import type { InboxFilters } from '../../api/conversations';
import { useQueues, useTags, useUsers } from '../../hooks/directory/useDirectory';
import { useShortNames } from '../../hooks/directory/useShortNames';
import { useCompany } from '../../hooks/session/useCompany';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { capitalizeText } from '../../lib/capitalizeText';
import { formatLocalDate } from '../../lib/localDates';
import { convertToLocal } from '../../lib/timeZones';
import { channelLabels } from '../../ui/ChannelIcon';
import { channelKinds } from '../common/channels';

type GroupName = 'status' | 'channel' | 'queue' | 'agent' | 'tag';

const statusOptions = [
  ...['waiting', 'open', 'resolved'].map((key): FilterOption => {
    return { key, label: capitalizeText(key), name: 'status', values: [key] };
  }),
  { key: 'unread', label: 'Unread', name: 'unread' },
  { key: 'unanswered', label: 'Unanswered', name: 'unanswered' },
] satisfies FilterOption[];

const channelOptions = [...new Set(Object.values(channelKinds))].map((channel): FilterOption => {
  const values = Object.entries(channelKinds).flatMap(([value, kind]) =>
    kind === channel ? value : [],
  );
  return { key: channel, label: channelLabels[channel], channel, name: 'channel', values };
});

/** Every option by group, and the ones that `filters` selects. */
export function useFilterOptions(filters: InboxFilters) {
  const currentUser = useCurrentUser();
  const { timezone } = useCompany();
  const shortNames = useShortNames();
  const colleagues = useUsers().filter(
    ({ id, active }) => id !== currentUser.id && (active || filters.assignee_id?.includes(id)),
  );

  const groups: Record<GroupName, FilterOption[]> = {
    status: [...getReportOptions(filters, timezone), ...statusOptions],
    channel: channelOptions,
    queue: useQueues().map(({ id, name }) => {
      return { key: id, label: name, name: 'queue_id', values: [id] };
    }),
    agent: [currentUser, ...colleagues].map((user) => {
      const label = user === currentUser ? 'Me' : (shortNames[user.id] ?? user.name);
      return { key: user.id, label, user, name: 'assignee_id', values: [user.id] };
    }),
    tag: useTags().map(({ id, name, color }) => {
      return { key: id, label: name, dotColor: color, name: 'tag_id', values: [id] };
    }),
  };
  const selectedOptions = Object.values(groups)
    .flat()
    .filter((option) => isOptionSelected(filters, option));

  return { groups, selectedOptions };
}

/** Only Reports sets these filters, so each has an option only while it is set. */
function getReportOptions(filters: InboxFilters, timeZone: string): FilterOption[] {
  const options: FilterOption[] = [];
  if (filters.without_queue) {
    options.push({ key: 'without_queue', label: 'No queue', name: 'without_queue' });
  }
  if (filters.resolved_since) {
    const { date } = convertToLocal(filters.resolved_since, timeZone);
    const isToday = date === convertToLocal(Date.now(), timeZone).date;
    const label = isToday ? 'Resolved today' : `Resolved since ${formatLocalDate(date, 'd MMM')}`;
    options.push({ key: 'resolved_since', label, name: 'resolved_since' });
  }
  return options;
}
