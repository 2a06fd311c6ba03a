import { createDiv, createElement, setChildren, setText } from './dom.js';
import { createFileTray } from './fileTray.js';
import { createIcon, createIconButton } from './icons.js';
import { renderQuote } from './message.js';

/** @import { Chat, State } from '../types' */

/** @param {Chat} chat */
export function createComposer(chat) {
  const { config, storage, store } = chat;
  const input = createElement('textarea', {
    ariaLabel: 'Message',
    placeholder: 'Message',
    dir: 'auto',
    rows: 1,
    value: storage.readValue('draft') ?? '',
  });
  const errorView = createElement('p', { className: 'error', role: 'alert' });
  const targetView = createDiv('target');
  const sendButton = createIconButton('send', 'Send', submitDraft);
  const tray = createFileTray(chat, focusInput);

  const isEditing = () => store.getState().composerTarget?.mode === 'edit';
  const clearTarget = () => store.setState({ composerTarget: null, error: null });

  function focusInput() {
    updateControls();
    input.focus();
  }

  function updateControls() {
    sendButton.disabled = !input.value.trim() && (isEditing() || tray.getFiles().length === 0);
    input.style.height = 'auto';
    input.style.height = `${input.scrollHeight}px`;
  }

  async function submitDraft() {
    const body = input.value.trim();
    const target = store.getState().composerTarget;
    const maxLength = config.max_text_length;
    if ([...body].length > maxLength) {
      store.setState({
        error: `A message can have up to ${maxLength.toLocaleString()} characters.`,
      });
    } else if (target?.mode === 'edit') {
      if (body === target.message.body || (await chat.editMessage(target.message.id, body))) {
        clearTarget();
      }
    } else {
      const quote = target?.message;
      for (const file of tray.getFiles()) chat.sendMessage({ body: file.name, quote }, file);
      if (body) chat.sendMessage({ body, quote });
      input.value = '';
      tray.setFiles([]);
      handleInput();
      clearTarget();
    }
  }

  function handleInput() {
    updateControls();
    if (store.getState().error) store.setState({ error: null });
    if (isEditing()) return;
    storage.writeValue('draft', input.value || null);
    chat.setTyping(input.value !== '');
  }

  /** @param {State['composerTarget']} target */
  function renderTarget(target) {
    const isEdit = target?.mode === 'edit';
    setChildren(
      targetView,
      target && renderQuote(isEdit ? 'Edit message' : 'Reply', target.message),
      target && createIconButton('close', `Cancel ${target.mode}`, clearTarget),
    );
    tray.element.hidden = tray.attachButton.disabled = isEdit;
    sendButton.ariaLabel = isEdit ? 'Save' : 'Send';
    sendButton.replaceChildren(createIcon(isEdit ? 'check' : 'send'));
  }

  input.oninput = handleInput;
  input.onpaste = ({ clipboardData }) => {
    // Office applications copy text together with a picture of it.
    if (clipboardData && !clipboardData.getData('text')) tray.addFiles(clipboardData.files);
  };
  input.onkeydown = (event) => {
    const hasTouchKeyboard = matchMedia('(pointer: coarse)').matches;
    if (event.key !== 'Enter' || event.shiftKey || event.isComposing || hasTouchKeyboard) return;
    event.preventDefault();
    sendButton.click();
  };
  window.addEventListener('resize', updateControls);
  sendButton.classList.add('send-button');

  store.addListener(({ composerTarget: target, error }, { composerTarget: previousTarget }) => {
    setText(errorView, error ?? '');
    if (target === previousTarget) return;
    if (target?.mode === 'edit') input.value = target.message.body ?? '';
    else if (previousTarget?.mode === 'edit') input.value = storage.readValue('draft') ?? '';
    renderTarget(target);
    focusInput();
  });

  const inputRow = createDiv('input-row', tray.attachButton, tray.picker, input, sendButton);
  const card = createDiv('composer-card', targetView, tray.element, inputRow);
  return { element: createDiv('composer', errorView, card), focusInput, updateControls };
}
