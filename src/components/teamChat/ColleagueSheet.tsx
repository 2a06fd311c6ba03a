import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatRoleAndPresence } from './teamChatText';
import { buildDirectKey } from '../../api/teamChat';
import type { User } from '../../api/users';
import { useUserId } from '../../hooks/session/useRuntime';
import { useChannelColleagues } from '../../hooks/teamChat/useTeamChannels';
import { filterBySearch } from '../../lib/filterBySearch';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { Typography } from '../../ui/Typography';
import { useDeferredAction } from '../../ui/useDeferredAction';
import { PersonAvatar } from '../common/PersonAvatar';

const MIN_SEARCHABLE_COUNT = 9;

type Props = Pick<SheetProps, 'isOpen' | 'title' | 'subtitle' | 'onClose'> & { channelKey: string };

/** Lists a channel's other members. Pressing one opens the direct messages with them. */
export function ColleagueSheet({ channelKey, ...sheetProps }: Props) {
  const navigation = useNavigation();
  const userId = useUserId();
  const [search, setSearch] = useState('');
  const { deferAction, runDeferredAction } = useDeferredAction();
  const colleagues = useChannelColleagues(channelKey);
  const matches = filterBySearch(colleagues, search, ({ name }) => name);
  const isSearchable = colleagues.length >= MIN_SEARCHABLE_COUNT;

  function selectColleague({ id }: User): void {
    const params = { channelKey: buildDirectKey(userId, id) };
    deferAction(() => navigation.dispatch(StackActions.push('TeamThread', params)));
    sheetProps.onClose();
  }

  function handleClosed(): void {
    setSearch('');
    runDeferredAction();
  }

  return (
    <Sheet
      {...sheetProps}
      isFlush
      isFullHeight={isSearchable}
      header={
        isSearchable ? (
          <SearchField value={search} placeholder="Search people" onChangeText={setSearch} />
        ) : undefined
      }
      onClosed={handleClosed}
    >
      {matches.map((colleague, index) => (
        <ListRow
          key={colleague.id}
          title={colleague.name}
          subtitle={formatRoleAndPresence(colleague)}
          leading={<PersonAvatar person={colleague} presence={colleague.availability} />}
          gutter={spacing.xl}
          hasChevron
          hasDivider={index > 0}
          onPress={() => selectColleague(colleague)}
        />
      ))}
      {matches.length === 0 && (
        <Typography color="textHint" align="center" style={styles.emptyMessage}>
          {search ? 'No matches' : 'Nobody else yet. An administrator adds people in Team admin.'}
        </Typography>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.xxl },
});
