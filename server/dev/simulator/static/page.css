@font-face {
  font-family: Inter;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #2563eb;
  --page: light-dark(#f6f8fc, #0b1220);
  --card: light-dark(#ffffff, #172136);
  --inset: light-dark(#eff3f9, #1e2a42);
  --outline: light-dark(#e0e9f7, #243149);
  --wallpaper: light-dark(#eef3fb, #0b1220);
  --text: light-dark(#0f172a, #f1f5f9);
  --hint: light-dark(#5b6b82, #97a6bd);
  --blue: light-dark(#1f5be0, #7cb4fb);
  --blue-tint: light-dark(#e9f1ff, #172f57);
  --red: light-dark(#b91c1c, #f98585);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr);
  gap: 16px;
  max-width: 1280px;
  height: 100dvh;
  margin: auto;
  padding: 20px;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 Inter,
    'Apple Color Emoji',
    'Noto Color Emoji',
    sans-serif;
}

h1,
h2,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: var(--blue);
}

button,
input,
select {
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

button {
  background: none;
  color: var(--blue);
  font-weight: 600;
  cursor: pointer;
}

select {
  border-right: 10px solid transparent;
}

::placeholder {
  color: var(--hint);
}

button:active {
  opacity: 0.7;
}

.primary {
  background: var(--primary);
  color: white;
}

.tinted {
  background: var(--blue-tint);
}

.danger {
  color: var(--red);
}

.hint {
  color: var(--hint);
  font-size: 13px;
  font-weight: 400;
}

.empty {
  margin: auto;
  padding: 24px;
  color: var(--hint);
  text-align: center;
}

.section-label {
  color: var(--hint);
  font-size: 13px;
  font-weight: 600;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row > :is(input, p) {
  flex: 1;
}

.scroll {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  overflow-y: auto;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 20px;
}

.page-header img {
  border-radius: 10px;
}

.page-header span {
  margin-left: 4px;
  color: var(--hint);
  font-weight: 400;
}

main {
  display: grid;
  grid-template-columns: 300px 1fr 300px;
  gap: 16px;
}

.card {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
}

.sidebar {
  gap: 10px;
  padding: 16px;
}

.customer-row {
  display: grid;
  flex: none;
  padding: 8px 12px;
  color: var(--text);
  text-align: left;
}

.customer-row:hover,
.customer-row[aria-current='true'] {
  background: var(--blue-tint);
}

.captured {
  margin-bottom: 6px;
  padding: 12px;
  border-radius: 12px;
  background: var(--inset);
  white-space: pre-line;
  overflow-wrap: anywhere;
}

#toast {
  position: fixed;
  top: 20px;
  left: 50%;
  padding: 12px 16px;
  border-radius: 12px;
  background: #334155;
  color: white;
  translate: -50%;
}

@media (width < 1000px) {
  body {
    height: auto;
  }

  main {
    grid-template: 440px 600px auto / 1fr;
  }
}
