import { useNavigation } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import type { ContactSummary } from '../../api/contacts';

type Listener = (contact: ContactSummary) => void;

// Route parameters must be serializable, so the form receives the key of its listener.
const listenersById = new Map<string, Listener>();

/** Returns a function that opens the contact form. `onCreated` receives the form's contact. */
export function useContactCreation(onCreated: Listener): (initialText: string) => void {
  const navigation = useNavigation();
  const listenerId = useId();

  useEffect(() => {
    listenersById.set(listenerId, onCreated);
    return () => void listenersById.delete(listenerId);
  }, [listenerId, onCreated]);

  return (initialText) => navigation.navigate('ContactForm', { initialText, listenerId });
}

export function notifyContactListener(listenerId: string, contact: ContactSummary): void {
  listenersById.get(listenerId)?.(contact);
}
