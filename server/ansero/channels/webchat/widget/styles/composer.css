.composer {
  position: relative;
  padding: 0 12px 12px;
}

.composer-card {
  border-radius: 26px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--outline),
    var(--floating-shadow);
}

.composer-card:has(textarea:focus) {
  box-shadow:
    0 0 0 1.5px var(--accent),
    var(--floating-shadow);
}

.input-row {
  display: flex;
  align-items: end;
  padding: 4px;
}

/* iOS zooms the page when a field's text is under 16px. */
textarea {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  max-height: 132px;
  padding: 11px 4px;
  font-size: 16px;
  line-height: 22px;
  resize: none;
}

textarea:focus-visible {
  outline-color: transparent;
}

textarea::placeholder,
.composer .icon-button {
  color: var(--hint);
}

.composer .send-button {
  border: 2px solid transparent;
  background: var(--inset) padding-box;
  outline-offset: 0;
}

.composer .send-button:enabled {
  background-color: var(--primary);
  color: #fff;
}

.target:not(:empty) {
  display: flex;
  align-items: center;
  padding: 4px 8px 0 4px;
}

.composer :is(.quote, .file) {
  flex: 1;
  min-width: 0;
  padding-left: 12px;
  border-radius: 18px;
}

.file-tray:not(:empty) {
  max-height: 140px;
  padding: 4px 4px 0;
  overflow-y: auto;
}

.file-tray .file {
  padding-block: 0;
  padding-right: 0;
}

.error:not(:empty) {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--red-tint);
  color: var(--red);
  font-size: 13px;
}
