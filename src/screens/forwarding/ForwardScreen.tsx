import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { HeaderSearchField } from '../../components/common/HeaderSearchField';
import { NextPageFooter } from '../../components/common/NextPageFooter';
import { NoMatchesView } from '../../components/common/NoMatchesView';
import { QueryFallback } from '../../components/common/QueryFallback';
import { searchResultListProps } from '../../components/common/searchResultListProps';
import { ForwardFooter } from '../../components/forwarding/ForwardFooter';
import { ForwardPreview } from '../../components/forwarding/ForwardPreview';
import { ForwardTargetRow } from '../../components/forwarding/ForwardTargetRow';
import { useNextPage } from '../../hooks/common/useNextPage';
import { buildForwardedContent } from '../../hooks/forwarding/forwardedContent';
import { useForwardSections } from '../../hooks/forwarding/useForwardSections';
import { useForwardSelection } from '../../hooks/forwarding/useForwardSelection';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ message: Message }>;

export function ForwardScreen({ route }: Props) {
  const { message } = route.params;
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const content = buildForwardedContent(message);
  const { query, isLoaded, sections } = useForwardSections(content, search);
  const requestNextPage = useNextPage(query, sections.flatMap(({ data }) => data).length);
  const selection = useForwardSelection();

  function renderFallback() {
    if (!isLoaded) return <QueryFallback query={query} />;
    if (search.trim()) return <NoMatchesView />;
    return <EmptyView icon={Forward} title="No other conversations" />;
  }

  return (
    <Screen>
      <StackHeader
        variant="close"
        title="Forward to"
        subtitle={content.isNote ? 'Only your team will see it' : undefined}
        hasDivider
        onBack={() => navigation.goBack()}
      >
        <HeaderSearchField
          placeholder="Search by name or phone"
          value={search}
          onChangeText={setSearch}
        />
      </StackHeader>
      <View style={styles.content}>
        {sections.length === 0 ? (
          renderFallback()
        ) : (
          <SectionList
            {...searchResultListProps}
            sections={sections}
            stickySectionHeadersEnabled={false}
            onEndReached={requestNextPage}
            ListHeaderComponent={<ForwardPreview message={message} />}
            ListFooterComponent={isLoaded ? <NextPageFooter query={query} /> : renderFallback()}
            renderSectionHeader={({ section }) => (
              <SectionLabel title={section.title} style={styles.section} />
            )}
            renderItem={({ item: target, index }) => (
              <ForwardTargetRow
                target={target}
                isChecked={selection.isSelected(target)}
                hasDivider={index > 0}
                onPress={() => selection.toggleTarget(target)}
              />
            )}
          />
        )}
      </View>
      <ForwardFooter isNote={content.isNote} selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  section: { paddingTop: spacing.lg, paddingBottom: spacing.xxs, paddingHorizontal: spacing.lg },
});
