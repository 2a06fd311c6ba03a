import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { getStageOutcome, outcomeDetails } from './stageOutcomes';
import { StageProgress } from './StageProgress';
import type { Deal } from '../../api/deals';
import { useStages } from '../../hooks/pipeline/useStages';
import { useCompany } from '../../hooks/session/useCompany';
import { formatMoney } from '../../lib/money';
import { getSwatchHue } from '../../theme/swatches';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';

type Props = { deal: Deal };

export function DealSummaryCard({ deal }: Props) {
  const { currency } = useCompany();
  const stage = useStages().find(({ id }) => id === deal.stage_id);
  const outcome = stage && outcomeDetails[getStageOutcome(stage)];
  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <Typography role="heading" variant="header" style={styles.title}>
          {deal.title}
        </Typography>
        {stage && (
          <StatusLabel
            label={stage.name}
            hue={getSwatchHue(stage.color)}
            dotColor={stage.color}
            isPill
            style={styles.stage}
          />
        )}
      </View>
      <Typography variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(deal.value, currency)}
      </Typography>
      {stage && <StageProgress stage={stage} />}
      {outcome && deal.closed_at ? (
        <Notice
          hue={stage.is_won ? 'green' : 'gray'}
          icon={outcome.icon}
          message={`${outcome.label} on ${format(deal.closed_at, 'd MMMM yyyy')}`}
          style={styles.outcome}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.lg },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  stage: { maxWidth: '45%' },
  outcome: { marginTop: spacing.cardGap },
});
