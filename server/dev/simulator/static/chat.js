import { callSimulator, uploadFile } from './api.js';
import { getElement, renderList } from './dom.js';
import { describeMessage, renderMessage } from './message.js';

const acceptedFiles = {
  image: 'image/*',
  video: 'video/*',
  audio: 'audio/*',
  sticker: 'image/webp',
  document: '',
};

const sampleDrafts = {
  location: {
    type: 'location',
    location: { latitude: 37.7955, longitude: -122.3937, name: 'Ferry Building' },
  },
  contact_card: {
    type: 'contact_card',
    contact_card: { name: 'Joanna Wright', phones: ['+1 415-555-0114'] },
  },
  ad: {
    body: 'Is this offer still on?',
    referral: { kind: 'ad', url: 'https://ads.example/1', headline: 'Whitening in one visit' },
  },
  story_reply: {
    body: 'What a result!',
    referral: { kind: 'story_reply', url: 'https://stories.example/1' },
  },
  unsupported: { type: 'unsupported' },
};

const textInput = getElement('text');
const fileInput = getElement('file');

let chat = null;
// The message that the composer replies to or edits.
let target = null;

const messageHandlers = {
  onReply: (message) => setTarget({ message, isEdit: false }),
  onEdit: (message) => setTarget({ message, isEdit: true }),
  onDelete: (message) => updateChat('DELETE', `/${message.id}`),
  onReact: (message, emoji) => updateChat('PUT', `/${message.id}/reaction`, { emoji }),
  onChoose: (message, option) =>
    sendDraft({ body: option.title, option_id: option.id, reply_to_id: message.id }),
};

export async function openChat(connection, customer) {
  chat = customer && {
    customer,
    path: `/connections/${connection.id}/customers/${encodeURIComponent(customer.id)}/messages`,
  };
  getElement('chat-title').textContent = connection?.company_name ?? 'No connection yet';
  getElement('chat-subtitle').textContent = customer ? `What ${customer.name} sees` : '';
  getElement('composer').hidden = !chat;
  setTarget(null);
  await refreshChat();
}

export async function refreshChat() {
  const requestedChat = chat;
  const messages = chat ? await callSimulator('GET', chat.path) : [];
  if (chat !== requestedChat) return;
  const renderItem = (message) => {
    const quotedMessage = messages.find(({ id }) => id === message.reply_to_id);
    return renderMessage(message, quotedMessage, messageHandlers);
  };
  const list = getElement('messages');
  renderList(
    'messages',
    messages,
    renderItem,
    chat ? 'Write the first message.' : 'Add a customer to start a chat.',
  );
  const lastMessageId = messages.at(-1)?.id ?? '';
  if (list.dataset.lastMessageId !== lastMessageId) list.scrollTop = list.scrollHeight;
  list.dataset.lastMessageId = lastMessageId;
}

function setTarget(nextTarget) {
  if (target?.isEdit) textInput.value = '';
  target = nextTarget;
  getElement('target').hidden = !target;
  if (!target) return;
  const action = target.isEdit ? 'Editing' : 'Replying to';
  getElement('target-text').textContent = `${action} “${describeMessage(target.message)}”`;
  if (target.isEdit) textInput.value = target.message.body;
  textInput.focus();
}

async function updateChat(method, path, body) {
  await callSimulator(method, chat.path + path, body);
  await refreshChat();
}

function sendDraft(draft) {
  return updateChat('POST', '', { customer_name: chat.customer.name, ...draft });
}

getElement('cancel-target').onclick = () => setTarget(null);

getElement('composer').onsubmit = async (event) => {
  event.preventDefault();
  const body = textInput.value;
  if (target?.isEdit) await updateChat('PATCH', `/${target.message.id}`, { body });
  else await sendDraft({ body, reply_to_id: target?.message.id });
  textInput.value = '';
  setTarget(null);
};

getElement('attachment').onchange = async (event) => {
  const type = event.target.value;
  event.target.value = '';
  if (type in sampleDrafts) {
    await sendDraft(sampleDrafts[type]);
    return;
  }
  fileInput.value = '';
  fileInput.accept = acceptedFiles[type];
  fileInput.onchange = async () => {
    const file = await uploadFile(fileInput.files[0]);
    await sendDraft({ type, file_id: file.id });
  };
  fileInput.click();
};
