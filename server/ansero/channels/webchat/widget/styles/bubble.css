.message {
  display: flex;
  flex-direction: column;
  align-items: start;
}

.visitor {
  align-items: end;
}

.company + .company,
.visitor + .visitor {
  margin-top: 3px;
}

.line {
  display: flex;
  align-items: center;
  width: 100%;
}

.visitor .line {
  flex-direction: row-reverse;
}

.bubble {
  --inset: var(--company-quote);

  max-width: min(308px, 100% - 44px);
  overflow: hidden;
  border-radius: 18px 18px 18px 6px;
  background: var(--company-bubble);
  box-shadow: var(--faint-shadow);
}

.visitor .bubble {
  border-radius: 18px 18px 6px;
}

.company + .company .bubble {
  border-top-left-radius: 6px;
}

.visitor + .visitor .bubble {
  border-top-right-radius: 6px;
}

.visitor .bubble:not(.sending, .failed) {
  --accent: #fff;
  --hint: #eff6ff;
  --inset: #1c4dc4;

  background: var(--primary);
  color: #fff;
}

.bubble.sending {
  --hint: var(--secondary);

  background: var(--queued-bubble);
}

.bubble.failed {
  --accent: var(--red);
  --hint: var(--red);
  --inset: var(--card);

  background: var(--red-tint);
}

.bubble:has(.sticker) {
  background: none;
  box-shadow: none;
}

.text {
  display: flow-root;
  padding: 8px 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.text a {
  color: var(--accent);
}

.text small {
  display: flex;
  float: right;
  align-items: center;
  gap: 3px;
  margin: 7px -2px -3px 10px;
  color: var(--hint);
  font-size: 11px;
}

.text.footer-only {
  padding-top: 0;
}

.text svg {
  width: 15px;
  height: 15px;
}

.read .text svg {
  color: #8ff5ff;
}

.quote,
.file {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 4px 4px 0;
  padding: 7px 10px 7px 8px;
  border-radius: 14px;
  background: var(--inset);
  color: inherit;
  text-decoration: none;
}

.quote::before {
  content: '';
  align-self: stretch;
  width: 3px;
  border-radius: 2px;
  background: var(--accent);
}

.quote strong {
  color: var(--accent);
}

.file {
  min-width: 190px;
  min-height: 50px;
}

.file > svg {
  width: 28px;
  height: 28px;
  color: var(--accent);
  stroke-width: 1.6;
}

.file span {
  color: var(--hint);
}

.picture {
  position: relative;
  display: block;
  width: 300px;
  max-width: calc(100% - 8px);
  min-height: 80px;
  max-height: 300px;
  margin: 4px 4px 0;
  outline-offset: 1px;
}

.picture > * {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: 14px;
  background: var(--inset);
}

.picture img {
  object-fit: cover;
}

.sticker {
  display: block;
  width: 132px;
  height: 132px;
}

audio {
  display: block;
  max-width: calc(100% - 12px);
  height: 44px;
  margin: 6px 6px 0;
}

.options button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 100%;
  min-width: 220px;
  min-height: 44px;
  padding: 8px 12px;
  border-top: 1px solid var(--outline);
  color: var(--accent);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.list button {
  justify-content: space-between;
  text-align: start;
}

.options small {
  display: block;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 400;
}

.options :enabled:hover,
.options [aria-pressed='true'] {
  background: var(--accent-tint);
}

.options [aria-pressed='false']:disabled {
  color: var(--hint);
}

.stars {
  display: flex;
  justify-content: center;
  padding: 4px 8px;
  border-top: 1px solid var(--outline);
  color: var(--control-outline);
}

.stars svg {
  width: 32px;
  height: 32px;
  stroke-width: 1.4;
}

.stars :is(.filled, :enabled:hover, :has(~ :enabled:hover)) svg {
  color: #f5a30b;
  fill: currentColor;
}
