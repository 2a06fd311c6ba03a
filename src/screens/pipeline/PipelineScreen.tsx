import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { QueryFallback } from '../../components/common/QueryFallback';
import { Board } from '../../components/pipeline/Board';
import { OpenDealsSummary } from '../../components/pipeline/OpenDealsSummary';
import { OwnerFilter } from '../../components/pipeline/OwnerFilter';
import { useStagesQuery } from '../../hooks/pipeline/useStages';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function PipelineScreen() {
  const navigation = useNavigation();
  const stagesQuery = useStagesQuery();
  const [ownerId, setOwnerId] = useState<string>();
  const stages = stagesQuery.data;

  if (!stages) {
    return (
      <Screen>
        <TabHeader title="Pipeline" />
        <QueryFallback query={stagesQuery} variant="cards" />
      </Screen>
    );
  }

  const actions = (
    <>
      <OwnerFilter ownerId={ownerId} onChange={setOwnerId} />
      <IconButton
        icon={Plus}
        label="New deal"
        variant="primary"
        onPress={() => navigation.navigate('DealForm', { ownerId })}
      />
    </>
  );

  return (
    <Screen>
      <TabHeader title="Pipeline" actions={actions}>
        <OpenDealsSummary ownerId={ownerId} />
      </TabHeader>
      <Board stages={stages} ownerId={ownerId} />
    </Screen>
  );
}
