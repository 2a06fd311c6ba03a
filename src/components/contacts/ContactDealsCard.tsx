import { useNavigation } from '@react-navigation/native';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';

import { ContactSection } from './ContactSection';
import type { Deal } from '../../api/deals';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useDeals } from '../../hooks/pipeline/useDeals';
import { useStages } from '../../hooks/pipeline/useStages';
import { useCompany } from '../../hooks/session/useCompany';
import { formatMoney } from '../../lib/money';
import { getSwatchHue } from '../../theme/swatches';
import { CardRow } from '../../ui/CardRow';
import { Typography } from '../../ui/Typography';
import { NextPageFooter } from '../common/NextPageFooter';

type Props = { contactId: string };

export function ContactDealsCard({ contactId }: Props) {
  const navigation = useNavigation();
  const stages = useStages();
  const users = useUsers();
  const { currency } = useCompany();
  const { deals, query } = useDeals({ contact_id: contactId });

  function renderRow(deal: Deal, index: number) {
    const stage = stages.find(({ id }) => id === deal.stage_id);
    const owner = users.find(({ id }) => id === deal.owner_id);
    return (
      <CardRow
        key={deal.id}
        title={deal.title}
        subtitle={[stage?.name, owner?.name].filter(Boolean).join(' · ')}
        icon={CircleDollarSign}
        hue={stage && getSwatchHue(stage.color)}
        trailing={
          <Typography variant="label" weight="bold">
            {formatMoney(deal.value, currency)}
          </Typography>
        }
        hasChevron
        hasDivider={index > 0}
        onPress={() => navigation.navigate('Deal', { dealId: deal.id })}
      />
    );
  }

  return (
    <ContactSection
      title="Deals"
      items={deals}
      query={query}
      emptyMessage="No deals yet"
      renderRow={renderRow}
      footer={<NextPageFooter query={query} />}
    />
  );
}
