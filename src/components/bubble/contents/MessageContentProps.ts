import type { ThreadMessage } from '../../../sync/optimistic/optimisticMessages';
import type { FooterContent } from '../BubbleFooter';
import type { BubbleFrameProps } from '../BubbleFrame';

/** A content component draws its own `<BubbleFrame {...frame}>`, so it can omit or extend it. */
export type MessageContentProps = {
  message: ThreadMessage;
  frame: BubbleFrameProps;
  /** Undefined inside a run, whose last bubble shows the time. */
  footer?: FooterContent;
};
