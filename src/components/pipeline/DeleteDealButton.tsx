import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import type { Deal } from '../../api/deals';
import { useEnqueueOperation } from '../../hooks/sync/useOutboundQueue';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/toast';

type Props = { deal: Deal; onDeleted: () => void };

export function DeleteDealButton({ deal, onDeleted }: Props) {
  const enqueueOperation = useEnqueueOperation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteDeal(): Promise<void> {
    if (!(await enqueueOperation({ type: 'deleteDeal', payload: { deal } }))) return;
    showToast({ tone: 'success', title: 'Deal deleted' });
    onDeleted();
  }

  return (
    <View>
      <Button
        label="Delete deal"
        icon={Trash2}
        variant="tint"
        hue="red"
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={Trash2}
        title="Delete this deal?"
        message={`“${deal.title}” and its history will be deleted for your whole team.`}
        confirmLabel="Delete"
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => void deleteDeal()}
      />
    </View>
  );
}
