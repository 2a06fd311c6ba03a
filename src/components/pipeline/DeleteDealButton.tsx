import { StackActions, useNavigation } from '@react-navigation/native';

import type { Deal } from '../../api/deals';
import { useEnqueueOperation } from '../../hooks/sync/useOutboundQueue';
import { showToast } from '../../ui/toast';
import { DeleteButton } from '../common/DeleteButton';

type Props = {
  deal: Deal;
  /** Discards unsaved input, about which the form would otherwise ask when it closes. */
  onConfirm: () => void;
};

export function DeleteDealButton({ deal, onConfirm }: Props) {
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();

  async function deleteDeal(): Promise<void> {
    onConfirm();
    if (!(await enqueueOperation({ type: 'deleteDeal', payload: { deal } }))) return;
    showToast({ tone: 'success', title: 'Deal deleted' });
    // Closes the form and the deal's screen below it.
    navigation.dispatch(StackActions.pop(2));
  }

  return (
    <DeleteButton
      label="Delete deal"
      title="Delete this deal?"
      message={`“${deal.title}” and its history will be deleted for your whole team.`}
      onConfirm={() => void deleteDeal()}
    />
  );
}
