import Trash from 'lucide-react-native/icons/trash';

import { Dialog } from '../../ui/Dialog';

type Props = { isOpen: boolean; onConfirm: () => void; onClose: () => void };

export function DeleteMessageDialog(props: Props) {
  return (
    <Dialog
      {...props}
      isDestructive
      icon={Trash}
      title="Delete this message?"
      message="It will be removed from this chat. This can’t be undone."
      confirmLabel="Delete"
    />
  );
}
