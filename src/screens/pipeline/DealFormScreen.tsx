import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { QueryFallback } from '../../components/common/QueryFallback';
import { DealForm } from '../../components/pipeline/DealForm';
import type { DealFormParams } from '../../hooks/pipeline/useDealForm';
import { useStagesQuery } from '../../hooks/pipeline/useStages';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<DealFormParams>;

export function DealFormScreen({ route }: Props) {
  const navigation = useNavigation();
  const stagesQuery = useStagesQuery();
  if (stagesQuery.data) return <DealForm params={route.params} stages={stagesQuery.data} />;
  return (
    <Screen>
      <StackHeader variant="close" title="Deal" onBack={() => navigation.goBack()} />
      <QueryFallback query={stagesQuery} variant="cards" />
    </Screen>
  );
}
