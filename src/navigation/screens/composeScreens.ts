import { ForwardScreen } from '../../screens/forwarding/ForwardScreen';
import { InteractiveBuilderScreen } from '../../screens/interactive/InteractiveBuilderScreen';
import { QuickRepliesScreen } from '../../screens/quickReplies/QuickRepliesScreen';
import { QuickReplyFormScreen } from '../../screens/quickReplies/QuickReplyFormScreen';
import { ScheduledScreen } from '../../screens/scheduled/ScheduledScreen';
import { TemplateFormScreen } from '../../screens/templates/TemplateFormScreen';
import { TemplatesScreen } from '../../screens/templates/TemplatesScreen';
import { modalOptions } from '../screenOptions';

export const composeScreens = {
  Forward: { screen: ForwardScreen, options: modalOptions },
  InteractiveBuilder: { screen: InteractiveBuilderScreen, options: modalOptions },
  QuickReplies: QuickRepliesScreen,
  QuickReplyForm: { screen: QuickReplyFormScreen, options: modalOptions },
  Scheduled: ScheduledScreen,
  Templates: { screen: TemplatesScreen, options: modalOptions },
  TemplateForm: { screen: TemplateFormScreen, options: modalOptions },
};
