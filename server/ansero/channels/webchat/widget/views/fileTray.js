import { renderFileLabel } from './attachment.js';
import { createDiv, createElement } from './dom.js';
import { formatFileSize } from './format.js';
import { createIconButton } from './icons.js';

/** @import { Chat } from '../types' */

const MAX_FILE_COUNT = 10;

/**
 * The files that the visitor has chosen and not yet sent.
 * @param {Chat} chat
 * @param {() => void} onChange
 */
export function createFileTray({ config, store }, onChange) {
  /** @type {File[]} */
  let files = [];
  const element = createDiv('file-tray');
  const picker = createElement('input', { type: 'file', multiple: true, hidden: true });
  const attachButton = createIconButton('attach', 'Attach a file', () => picker.click());

  /** @param {File[]} newFiles */
  function setFiles(newFiles) {
    files = newFiles;
    element.replaceChildren(...files.map(renderFile));
    onChange();
  }

  /** @param {File} file */
  function renderFile(file) {
    const removeFile = () => setFiles(files.filter((item) => item !== file));
    const removeButton = createIconButton('close', `Remove ${file.name}`, removeFile);
    return createDiv('file', ...renderFileLabel(file.name, file.size), removeButton);
  }

  /** @param {Iterable<File>} addedFiles */
  function addFiles(addedFiles) {
    const maxSizeBytes = config.max_file_size_bytes;
    const allFiles = [...files, ...addedFiles];
    setFiles(allFiles.filter(({ size }) => size <= maxSizeBytes).slice(0, MAX_FILE_COUNT));
    const limits = `You can attach ${MAX_FILE_COUNT} files of up to ${formatFileSize(maxSizeBytes)} each.`;
    store.setState({ error: files.length < allFiles.length ? limits : null });
  }

  picker.onchange = () => {
    addFiles(picker.files ?? []);
    picker.value = '';
  };

  return { element, picker, attachButton, addFiles, setFiles, getFiles: () => files };
}
