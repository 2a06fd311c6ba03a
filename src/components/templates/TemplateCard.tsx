import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { isTemplateSendable, type Template } from '../../api/templates';
import { formatLanguage, formatTemplateName } from '../../hooks/templates/templateText';
import { formatCount } from '../../lib/formatCount';
import { iconSize, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';
import { formatMessagePreview } from '../common/messagePreview';
import { PlaceholderText } from '../common/PlaceholderText';

/** Why a template with this approval cannot be sent. */
const unsendableReasons = {
  approved: { label: 'Not supported', hue: 'gray', icon: Ban },
  pending: { label: 'Pending approval', hue: 'orange', icon: Hourglass },
  rejected: { label: 'Not approved', hue: 'red', icon: CircleX },
} as const;

type Props = { template: Template; onSelect: (template: Template) => void };

export function TemplateCard({ template, onSelect }: Props) {
  const { header_text, header_media_type, variable_count } = template;
  const name = formatTemplateName(template.name);

  if (!isTemplateSendable(template)) {
    return (
      <Card accessible style={styles.heading}>
        <Typography variant="name" color="textHint" style={styles.name}>
          {name}
        </Typography>
        <StatusLabel {...unsendableReasons[template.approval]} />
      </Card>
    );
  }

  const details = [
    formatLanguage(template.language),
    header_media_type && formatMessagePreview({ type: header_media_type, body: null }),
    variable_count > 0 && formatCount(variable_count, 'variable'),
  ];
  return (
    <Card onPress={() => onSelect(template)} style={styles.card}>
      <View style={styles.heading}>
        <Typography variant="name" style={styles.name}>
          {name}
        </Typography>
        <Icon icon={ChevronRight} size={iconSize.lg} />
      </View>
      <PlaceholderText
        text={[header_text, template.body].filter(Boolean).join('\n')}
        numberOfLines={4}
      />
      <Typography variant="footnote" color="textHint">
        {details.filter(Boolean).join(' · ')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.inline },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
