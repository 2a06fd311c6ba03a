import { type Control, useWatch } from 'react-hook-form';

import { InteractiveBubble } from './InteractiveBubble';
import {
  buildInteractive,
  type InteractiveValues,
} from '../../hooks/interactive/interactiveSchema';
import { PreviewPanel } from '../bubble/PreviewPanel';

export function InteractivePreview({ control }: { control: Control<InteractiveValues> }) {
  const [kind, body, listLabel, typedOptions] = useWatch({
    control,
    name: ['kind', 'body', 'listLabel', 'options'],
  });
  const options = typedOptions.map((option) => ({ ...option, title: option.title.trim() || '…' }));

  return (
    <PreviewPanel>
      <InteractiveBubble
        body={body.trim() || 'Your message'}
        interactive={buildInteractive({ kind, options, listLabel })}
        frame={{ tone: 'outbound', side: 'right' }}
      />
    </PreviewPanel>
  );
}
