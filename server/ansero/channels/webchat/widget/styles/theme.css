/* An important declaration in a shadow root overrides the page's, even an important one. */
:host {
  all: initial !important;
  display: contents !important;
}

/* The app's colors. Lengths are in px because the page controls rem. */
.root {
  --primary: #2563eb;
  --gradient: linear-gradient(135deg, #1a43b8, #2563eb);
  --faint-shadow: 0 1px 2px #0f172a14;
  --floating-shadow: 0 6px 20px #0f172a1a;
  --wallpaper: #eef3fb;
  --card: #fff;
  --inset: #eff3f9;
  --outline: #e0e9f7;
  --control-outline: #8494ab;
  --text: #0f172a;
  --hint: #5b6b82;
  --secondary: #475569;
  --accent: #1f5be0;
  --accent-tint: #e9f1ff;
  --red: #b91c1c;
  --red-tint: #ffecee;
  --company-bubble: #fff;
  --company-quote: #eff3f9;
  --queued-bubble: #d3e2fe;

  color: var(--text);
  color-scheme: light dark;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

@media (prefers-color-scheme: dark) {
  .root {
    --wallpaper: #0b1220;
    --card: #172136;
    --inset: #1e2a42;
    --outline: #2c3a55;
    --control-outline: #71819c;
    --text: #f1f5f9;
    --hint: #97a6bd;
    --secondary: #c0cbdb;
    --accent: #7cb4fb;
    --accent-tint: #172f57;
    --red: #f98585;
    --red-tint: #3f1d2a;
    --company-bubble: #1e2a42;
    --company-quote: #121b2e;
    --queued-bubble: #172f57;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

button:enabled:active {
  opacity: 0.7;
}

svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[data-icon='logo'] {
  fill: currentColor;
  fill-rule: evenodd;
  stroke: none;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

@media (hover: hover) {
  .icon-button:where(:enabled:hover) {
    background-color: #8494ab2e;
  }
}

.summary {
  display: grid;
  flex: 1;
  min-width: 0;
  font-size: 13px;
}

.summary > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

strong {
  font-weight: 600;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@media print {
  .root {
    display: none;
  }
}
