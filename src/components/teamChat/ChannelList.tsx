import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { ChannelRow } from './ChannelRow';
import { GENERAL_KEY } from '../../api/teamChat';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { useTeamChannels } from '../../hooks/teamChat/useTeamChannels';
import { filterBySearch } from '../../lib/filterBySearch';
import { spacing } from '../../theme/tokens';
import { SectionLabel } from '../../ui/SectionLabel';
import { NoMatchesView } from '../common/NoMatchesView';
import { QueryFallback } from '../common/QueryFallback';
import { searchResultListProps } from '../common/searchResultListProps';

type Section = { key: string; data: TeamChannel[] };

type Props = { search: string };

export function ChannelList({ search }: Props) {
  const listRef = useRef<SectionList<TeamChannel, Section>>(null);
  const { channels, query } = useTeamChannels();
  const refreshProps = usePullToRefresh(query.refetch);
  useScrollToTop(listRef);
  if (!channels) return <QueryFallback query={query} />;

  const searchText = search.trim().replace(/^[#@]/, '');
  const matches = filterBySearch(channels, searchText, ({ name }) => name);
  if (matches.length === 0) return <NoMatchesView />;

  return (
    <SectionList
      ref={listRef}
      {...searchResultListProps}
      {...refreshProps}
      sections={buildSections(matches)}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionLabel title={section.key} style={styles.section} />
      )}
      renderItem={({ item, index }) => (
        <ChannelRow channel={item} searchText={searchText} hasDivider={index > 0} />
      )}
    />
  );
}

function buildSections(channels: TeamChannel[]): Section[] {
  const openChannels = channels.filter(({ isClosed }) => !isClosed);
  const getRank = ({ key }: TeamChannel) => (key === GENERAL_KEY ? 0 : 1);
  const groupChannels = openChannels
    .filter(({ colleague }) => !colleague)
    .sort((first, second) => getRank(first) - getRank(second));
  return [
    { key: 'Channels', data: groupChannels },
    { key: 'Direct messages', data: openChannels.filter(({ colleague }) => colleague) },
    { key: 'Archived', data: channels.filter(({ isClosed }) => isClosed) },
  ].filter(({ data }) => data.length > 0);
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, paddingBottom: 0, paddingHorizontal: spacing.lg },
});
