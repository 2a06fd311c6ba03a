import type { Deal } from '../../api/deals';
import { useEnqueueOperation } from '../../hooks/sync/useOutboundQueue';
import { showToast } from '../../ui/toast';
import { DeleteButton } from '../common/DeleteButton';

type Props = { deal: Deal; onDeleted: () => void };

export function DeleteDealButton({ deal, onDeleted }: Props) {
  const enqueueOperation = useEnqueueOperation();

  async function deleteDeal(): Promise<void> {
    if (!(await enqueueOperation({ type: 'deleteDeal', payload: { deal } }))) return;
    showToast({ tone: 'success', title: 'Deal deleted' });
    onDeleted();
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
