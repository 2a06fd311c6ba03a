import Database from 'lucide-react-native/icons/database';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useMediaCache } from '../../hooks/media/useMediaCache';
import { useRuntime } from '../../hooks/session/useRuntime';
import { formatFileSize } from '../../lib/formatFileSize';
import { Button } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { Dialog } from '../../ui/Dialog';

export function CacheUsageRow() {
  const { cache } = useRuntime();
  const sizeBytes = useStore(cache.store, (state) => state.sizeBytes);
  const mediaCache = useMediaCache();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isEmpty = sizeBytes === 0 && !mediaCache.sizeBytes;
  const fileUsage = mediaCache.sizeBytes
    ? `, plus ${formatFileSize(mediaCache.sizeBytes)} of files`
    : '';

  return (
    <>
      <CardRow
        icon={Database}
        hue="cyan"
        title="Saved on this phone"
        subtitle={isEmpty ? 'Nothing saved' : `${formatFileSize(sizeBytes)} in use${fileUsage}`}
        trailing={
          <Button
            label="Clear"
            variant="tint"
            size="small"
            isDisabled={isEmpty}
            onPress={() => setIsDialogOpen(true)}
          />
        }
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={Database}
        title="Clear saved data?"
        message="Conversations will need a connection the next time you open them. Your drafts and unsent messages stay."
        confirmLabel="Clear data"
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => void Promise.all([cache.clearCache(), mediaCache.clearCache()])}
      />
    </>
  );
}
