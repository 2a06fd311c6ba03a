import { appointmentOperations } from './appointmentOperations';
import { contactOperations } from './contactOperations';
import { conversationOperations } from './conversationOperations';
import { dealOperations } from './dealOperations';
import type { OperationDefinition } from './defineOperation';
import { messageOperations } from './messageOperations';
import { teamChatOperations } from './teamChatOperations';
import { userOperations } from './userOperations';
import type { QueueMetadata } from '../../stores/outboundQueue';

const definitions = {
  ...appointmentOperations,
  ...contactOperations,
  ...conversationOperations,
  ...dealOperations,
  ...messageOperations,
  ...teamChatOperations,
  ...userOperations,
};

type Definitions = typeof definitions;

export type OperationType = keyof Definitions;

export type Operation = {
  [Type in OperationType]: { type: Type; payload: Parameters<Definitions[Type]['send']>[1] };
}[OperationType];

export type QueueItem<Type extends OperationType = OperationType> = QueueMetadata &
  Extract<Operation, { type: Type }>;

export function getDefinition(operation: Operation): OperationDefinition<unknown> {
  return definitions[operation.type];
}

/** The failed item that must be retried or deleted before `item` is sent. */
export function findBlockingItem(item: QueueItem, items: QueueItem[]): QueueItem | undefined {
  return items.find(
    (other) =>
      other.state === 'failed' &&
      other.partition === item.partition &&
      other.position < item.position &&
      (getDefinition(item).waitsForFailedItems || getDefinition(other).isPrerequisite),
  );
}
