import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useAppContext } from '../../hooks/session/useAppContext';
import { useUnsentItems } from '../../hooks/sync/useOutboundQueue';
import { formatCount } from '../../lib/formatCount';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

export function SignOutButton() {
  const { auth } = useAppContext();
  const unsentCount = useUnsentItems().length;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unsentText = formatCount(
    unsentCount,
    'message or change hasn’t',
    'messages or changes haven’t',
  );

  return (
    <>
      <Button
        label="Sign out"
        variant="outlined"
        hue="red"
        icon={LogOut}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={LogOut}
        title="Sign out?"
        message={
          unsentCount > 0
            ? `${unsentText} been sent and will be lost if you sign out now.`
            : 'Your drafts and saved conversations will be removed from this phone.'
        }
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => void auth.signOut()}
      />
    </>
  );
}
