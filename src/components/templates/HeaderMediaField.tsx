import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';

import type { HeaderMedia } from '../../hooks/templates/useHeaderMedia';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatMessagePreview } from '../common/messagePreview';

export function HeaderMediaField({ header }: { header: HeaderMedia }) {
  const { type, media, error, isImporting, pickFile } = header;
  if (!type) return null;
  const label = formatMessagePreview({ type, body: null });

  return (
    <View>
      <SectionLabel title={label} isHeading={false} />
      <Button
        label={`${media ? 'Change' : 'Choose'} ${label.toLowerCase()}`}
        icon={Paperclip}
        variant="tint"
        isBusy={isImporting}
        onPress={pickFile}
      />
      <FieldError message={error} />
    </View>
  );
}
