import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';

import { QueryFallback } from '../../components/common/QueryFallback';
import { Board } from '../../components/pipeline/Board';
import { OpenDealsSummary } from '../../components/pipeline/OpenDealsSummary';
import { OwnerFilter } from '../../components/pipeline/OwnerFilter';
import { useStagesQuery } from '../../hooks/pipeline/useStages';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { EmptyView } from '../../ui/EmptyView';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function PipelineScreen() {
  const navigation = useNavigation();
  const stagesQuery = useStagesQuery();
  const [ownerId, setOwnerId] = useState<string>();
  const isAdmin = useIsAdmin();
  const stages = stagesQuery.data;
  const openStageAdmin = () => navigation.navigate('TeamAdmin', { tab: 'stages' });

  if (!stages?.length) {
    return (
      <Screen>
        <TabHeader title="Pipeline" />
        {stages ? (
          <EmptyView
            icon={SquareKanban}
            title="No stages yet"
            message="Deals move through stages, which an administrator sets up."
            action={isAdmin ? { label: 'Set up stages', onPress: openStageAdmin } : undefined}
          />
        ) : (
          <QueryFallback query={stagesQuery} variant="cards" />
        )}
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
