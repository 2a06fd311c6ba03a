.thread {
  position: relative;
  background: url(wallpaper.svg);
  flex: 1;
  min-height: 0;
}

.thread > .icon-button {
  position: absolute;
  right: 12px;
  bottom: 8px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--outline),
    var(--floating-shadow);
}

.log {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: 0 12px 12px;
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
}

.log > * {
  flex: none;
  margin-top: 12px;
}

.pill {
  align-self: center;
  padding: 3px 12px;
  border-radius: 22px;
  background: var(--card);
  box-shadow: var(--faint-shadow);
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
}

button.pill {
  min-height: 44px;
  padding-inline: 18px;
  color: var(--accent);
  font-size: 14px;
}

.welcome {
  margin-block: auto;
  padding: 22px 20px 20px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 0 0 1px var(--outline);
  translate: 0 6px;
}

.welcome svg {
  display: block;
  width: 52px;
  height: 52px;
  padding: 11px;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--accent);
}

.welcome h3 {
  margin: 14px 0 4px;
  font-size: 22px;
  letter-spacing: -0.4px;
}

.welcome p {
  color: var(--secondary);
}

.welcome label {
  display: grid;
  gap: 6px;
  margin-top: 18px;
  font-size: 13px;
  font-weight: 600;
}

.welcome input {
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 1px solid var(--control-outline);
  border-radius: 14px;
  font-size: 16px;
  font-weight: 400;
}

.dots {
  display: flex;
  align-self: start;
  gap: 4px;
  padding: 16px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--company-bubble);
  box-shadow: var(--faint-shadow);
}

.dots.loading {
  margin: auto;
  border-radius: 20px;
}

.dots span {
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: var(--hint);
  animation: pulse 1.2s infinite;
}

.dots :nth-child(2) {
  animation-delay: 0.15s;
}

.dots :nth-child(3) {
  animation-delay: 0.3s;
}

@keyframes pulse {
  30% {
    opacity: 0.4;
    translate: 0 -3px;
  }
}

.menu-button {
  margin-block: -4px;
  color: var(--hint);
}

.menu-button svg {
  stroke-width: 3;
}

@media (hover: hover) {
  .message:not(:hover) .menu-button:not(:focus-visible, [aria-expanded='true']) {
    opacity: 0;
  }
}

.menu {
  margin: 6px 0;
  padding: 4px;
  border-radius: 20px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--outline),
    var(--floating-shadow);
}

.emojis,
.reactions {
  font-family: 'Apple Color Emoji', 'Segoe UI Emoji', 'Noto Color Emoji', sans-serif;
}

.emojis {
  display: flex;
  font-size: 22px;
}

.emojis [aria-pressed='true'] {
  background: var(--queued-bubble);
}

.actions {
  display: flex;
  gap: 4px;
  margin-top: 4px;
}

.actions button {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 44px;
  border-radius: 16px;
  background: var(--inset);
  font-size: 14px;
  font-weight: 600;
}

.reactions {
  z-index: 1;
  display: flex;
  gap: 2px;
  margin: -5px 10px 2px;
  padding: 2px 7px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 0 0 2px var(--wallpaper);
  font-size: 14px;
}

.failure {
  display: flex;
  align-items: center;
  color: var(--red);
  font-size: 13px;
}

.failure button {
  flex: none;
  height: 44px;
  padding: 0 8px;
  font-weight: 600;
  text-decoration: underline;
}
