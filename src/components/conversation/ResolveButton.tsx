import Check from 'lucide-react-native/icons/check';

import type { Conversation } from '../../api/conversations';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useQuickActions } from '../../hooks/conversation/useQuickActions';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { StatusLabel } from '../../ui/StatusLabel';

type Props = { conversation: Conversation };

/** Shrinks to its icon where the label would crowd out the contact's name. */
export function ResolveButton({ conversation }: Props) {
  const isNarrow = useIsNarrow();
  const { resolve } = useQuickActions(conversation);
  if (!resolve) return <StatusLabel label="Resolved" hue="green" icon={Check} />;

  const { icon, ...buttonProps } = resolve;
  if (isNarrow) return <IconButton {...buttonProps} icon={icon} variant="tint" />;
  return <Button {...buttonProps} variant="tint" size="pill" />;
}
