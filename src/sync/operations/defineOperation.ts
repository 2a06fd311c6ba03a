import type { ApiClient } from '../../api/client';
import type { Media } from '../../api/media';
import type { ChangeEvent } from '../../api/sync';
import type { UploadMedia } from '../media/attachments';

/** A kind of write. Its payload is stored as JSON, so changing the payload's shape needs a migration. */
export type OperationDefinition<Payload> = {
  /** Completes "Couldn’t …" and, capitalized, labels the item in the list of unsent changes. */
  actionLabel: string;
  getPartition(payload: Payload): string;
  /** Returning the resulting events saves the catch-up request that otherwise follows. */
  send(
    client: ApiClient,
    payload: Payload,
    uploadMedia: UploadMedia,
  ): Promise<ChangeEvent[] | void>;
  /** The attachment, whose file stays on the phone for as long as the item is in the queue. */
  getMedia?(payload: Payload): Media | undefined;
  /** When defined, a refused item stays in the queue with Retry and Delete instead of being undone. */
  getTypedText?(payload: Payload): string;
  /** Adjusts a refused item for the user's Retry. */
  prepareRetry?(payload: Payload): Payload;
  /** Holds the item back until the failed items before it in its partition are retried or deleted. */
  waitsForFailedItems?: boolean;
  /** While this item is failed, it holds back every later item in its partition. */
  isPrerequisite?: boolean;
  /** The user did not ask for this write, so it is neither counted nor reported. */
  isSilent?: boolean;
};

export function defineOperation<Payload>(
  definition: OperationDefinition<Payload>,
): OperationDefinition<Payload> {
  return definition;
}
