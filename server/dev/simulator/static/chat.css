.chat > header,
#composer {
  padding: 12px 16px;
}

#messages {
  padding: 16px;
  background: var(--wallpaper);
}

#target {
  padding: 8px 4px 0 16px;
}

#target-text,
.bubble blockquote {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: start;
}

.message.customer {
  align-items: end;
}

.bubble {
  display: grid;
  gap: 4px;
  max-width: 78%;
  padding: 8px 12px;
  border-radius: 18px 18px 18px 6px;
  background: light-dark(white, var(--inset));
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.customer .bubble {
  --hint: #eff6ff;
  --blue: white;
  border-radius: 18px 18px 6px;
  background: var(--primary);
  color: white;
}

.bubble blockquote {
  padding: 6px 10px;
  border-radius: 10px;
  background: light-dark(#1a43b81a, #0b122066);
  font-size: 13px;
}

.bubble :is(img, video) {
  max-width: 240px;
  border-radius: 12px;
}

.bubble footer {
  text-align: right;
}

.actions {
  display: flex;
  opacity: 0;
}

.message:is(:hover, :focus-within, :last-child) .actions {
  opacity: 1;
}

.actions button {
  min-height: 26px;
  padding: 0 7px;
  font-size: 13px;
}

.actions button:is(:hover, [aria-pressed='true']) {
  background: var(--outline);
}

@media (hover: none) {
  .actions {
    opacity: 1;
  }

  .actions button {
    min-width: 44px;
    min-height: 44px;
  }
}
