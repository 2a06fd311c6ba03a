import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';

import { useLivePanel } from '../../hooks/reports/useReports';
import { formatInteger } from '../../lib/formatInteger';
import { MoreCard } from '../more/MoreCard';

export function ReportsMoreCard() {
  const navigation = useNavigation();
  const { data: panel } = useLivePanel();

  return (
    <MoreCard
      icon={ChartColumn}
      hue="green"
      title="Reports"
      figure={panel && `${formatInteger(panel.resolved_today_count)} resolved today`}
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
