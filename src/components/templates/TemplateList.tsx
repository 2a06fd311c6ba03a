import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TemplateCard } from './TemplateCard';
import { isTemplateSendable, type Template } from '../../api/templates';
import { formatLanguage } from '../../hooks/templates/templateText';
import { filterBySearch } from '../../lib/filterBySearch';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { SectionLabel } from '../../ui/SectionLabel';
import { NoMatchesView } from '../common/NoMatchesView';
import { searchResultListProps } from '../common/searchResultListProps';

type Props = { templates: Template[]; search: string; onSelect: (template: Template) => void };

export function TemplateList({ templates, search, onSelect }: Props) {
  const { bottom } = useSafeAreaInsets();
  const matches = filterBySearch(templates, search.replaceAll('-', ' '), (template) =>
    [template.name, template.header_text, template.body, formatLanguage(template.language)].join(
      ' ',
    ),
  );
  const approved = matches.filter(isTemplateSendable);
  const sections = [
    { title: `Approved · ${approved.length}`, data: approved },
    { title: 'Not ready', data: matches.filter((template) => !isTemplateSendable(template)) },
  ];

  if (templates.length === 0) {
    return (
      <EmptyView
        icon={LayoutTemplate}
        title="No templates yet"
        message="Create them in Meta’s WhatsApp Manager, then refresh this list."
      />
    );
  }
  if (matches.length === 0) return <NoMatchesView />;
  return (
    <SectionList
      {...searchResultListProps}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg }}
      renderSectionHeader={({ section }) => (
        <SectionLabel title={section.title} style={styles.section} />
      )}
      renderItem={({ item, index }) => (
        <View style={index > 0 && styles.item}>
          <TemplateCard template={item} onSelect={onSelect} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
  item: { paddingTop: spacing.sm },
});
