import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { ActionRow } from './ActionRow';
import { AdminCardList } from './AdminCardList';
import type { AdminListProps } from './adminTabs';
import { updateStage } from '../../api/admin';
import type { Stage } from '../../api/stages';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useStagesQuery } from '../../hooks/pipeline/useStages';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { getSwatchHue } from '../../theme/swatches';
import { iconSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { getStageOutcome, outcomeDetails } from '../pipeline/stageOutcomes';

export function StageList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useStagesQuery();
  const stageCount = query.data?.length ?? 0;
  const mutation = useServerMutation((client, { id, position }: Pick<Stage, 'id' | 'position'>) =>
    updateStage(client, id, { position }),
  );

  function renderMoveButton(stage: Stage, direction: 'up' | 'down') {
    const position = stage.position + (direction === 'up' ? -1 : 1);
    const onError = (error: Error) => showErrorToast(`Couldn’t move ${stage.name}`, error);
    return (
      <IconButton
        icon={direction === 'up' ? ArrowUp : ArrowDown}
        iconSize={iconSize.md}
        label={`Move ${stage.name} ${direction}`}
        isDisabled={!isOnline || mutation.isPending || position < 0 || position >= stageCount}
        onPress={() => mutation.mutate({ id: stage.id, position }, { onError })}
      />
    );
  }

  function renderStage(stage: Stage, index: number) {
    const outcome = getStageOutcome(stage);
    const { icon, label, subtitle } = outcomeDetails[outcome];
    return (
      <ActionRow
        key={stage.id}
        icon={icon}
        hue={getSwatchHue(stage.color)}
        title={stage.name}
        subtitle={outcome === 'open' ? label : subtitle}
        hasDivider={index > 0}
        onPress={() => navigation.navigate('StageForm', { stage })}
        actions={
          <>
            {renderMoveButton(stage, 'up')}
            {renderMoveButton(stage, 'down')}
          </>
        }
      />
    );
  }

  return <AdminCardList tab="stages" query={query} search={search} renderRow={renderStage} />;
}
