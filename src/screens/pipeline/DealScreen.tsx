import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../components/common/QueryFallback';
import { StatusCard } from '../../components/common/StatusCard';
import { DealFooter } from '../../components/pipeline/DealFooter';
import { DealHistoryCard } from '../../components/pipeline/DealHistoryCard';
import { DealPeopleCard } from '../../components/pipeline/DealPeopleCard';
import { DealSummaryCard } from '../../components/pipeline/DealSummaryCard';
import { useDeal } from '../../hooks/pipeline/useDeal';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { StackHeader } from '../../ui/StackHeader';
import { Typography } from '../../ui/Typography';

type Props = StaticScreenProps<{ dealId: string }>;

export function DealScreen({ route }: Props) {
  const navigation = useNavigation();
  const { deal, history, query } = useDeal(route.params.dealId);
  const openForm = () => navigation.navigate('DealForm', { deal });

  return (
    <Screen background="page">
      <StackHeader
        title="Deal"
        onBack={() => navigation.goBack()}
        actions={deal && <Button label="Edit" variant="outlined" size="pill" onPress={openForm} />}
      />
      {deal ? (
        <>
          <ScrollContent>
            <View style={styles.summary}>
              <DealSummaryCard deal={deal} />
              <DealPeopleCard deal={deal} />
            </View>
            <View>
              <SectionLabel title="Notes" />
              <Card accessibilityHint="Edits the notes" onPress={openForm}>
                <Typography color={deal.notes ? 'text' : 'textHint'}>
                  {deal.notes || 'Add notes'}
                </Typography>
              </Card>
            </View>
            <View>
              <SectionLabel title="History" />
              {history ? <DealHistoryCard history={history} /> : <StatusCard query={query} />}
            </View>
          </ScrollContent>
          <DealFooter deal={deal} />
        </>
      ) : (
        <QueryFallback query={query} variant="cards" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.cardGap },
});
