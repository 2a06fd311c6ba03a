import { useState } from 'react';

import type { ApiClient } from '../../api/client';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { RemoveButton } from '../common/RemoveButton';

type NamedRecord = { id: string; name: string };

type Props = {
  noun: string;
  /** What a record in use holds, such as "deals". */
  contents: string;
  record: NamedRecord;
  records: NamedRecord[];
  deleteRecord: (client: ApiClient, id: string, destinationId?: string) => Promise<void>;
  onRemoved: (successMessage: string) => void;
};

/** Only the server knows whether the record is in use, so the field appears once it has refused. */
export function DeleteWithDestination({
  noun,
  contents,
  record,
  records,
  deleteRecord,
  onRemoved,
}: Props) {
  const [isInUse, setIsInUse] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [destinationId, setDestinationId] = useState<string>();
  const destinations = records.filter(({ id }) => id !== record.id);
  const destination = destinations.find(({ id }) => id === destinationId);

  return (
    <>
      {isInUse && (
        <SelectField
          label="Before deleting, move to"
          placeholder={`Choose a ${noun}`}
          value={destination?.name}
          error={
            destination ? undefined : `This ${noun} is in use. Choose where its ${contents} go.`
          }
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <RemoveButton
        verb="Delete"
        noun={noun}
        name={record.name}
        message={
          destination
            ? `Its ${contents} will move to ${destination.name}.`
            : `If it’s in use, you’ll choose where its ${contents} go.`
        }
        sendRequest={(client) => deleteRecord(client, record.id, destination?.id)}
        onRemoved={onRemoved}
        onDestinationRequired={() => setIsInUse(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Move to"
        options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
        value={destinationId}
        emptyMessage={`Create another ${noun} first.`}
        onSelect={setDestinationId}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
