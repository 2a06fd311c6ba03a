import { ContactFormScreen } from '../../screens/contacts/ContactFormScreen';
import { ContactScreen } from '../../screens/contacts/ContactScreen';
import { ContactsScreen } from '../../screens/contacts/ContactsScreen';
import { NewConversationScreen } from '../../screens/contacts/NewConversationScreen';
import { DealFormScreen } from '../../screens/pipeline/DealFormScreen';
import { DealScreen } from '../../screens/pipeline/DealScreen';
import { modalOptions } from '../screenOptions';

export const crmScreens = {
  Contacts: ContactsScreen,
  Contact: ContactScreen,
  ContactForm: { screen: ContactFormScreen, options: modalOptions },
  NewConversation: NewConversationScreen,
  Deal: DealScreen,
  DealForm: { screen: DealFormScreen, options: modalOptions },
};
