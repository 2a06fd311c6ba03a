:root {
  color-scheme: light dark;
  --page: #f6f8fc;
  --card: #ffffff;
  --card-outline: #e0e9f7;
  --field-outline: #cfd9e8;
  --text: #0f172a;
  --text-secondary: #475569;
  --red: #b91c1c;
  --green: #047857;
  --green-tint: #e3f8ee;
  --orange: #b93d0b;
  --orange-tint: #fff0e3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1220;
    --card: #172136;
    --card-outline: #243149;
    --field-outline: #3b4a66;
    --text: #f1f5f9;
    --text-secondary: #c0cbdb;
    --red: #f98585;
    --green: #34d399;
    --green-tint: #0f382f;
    --orange: #fb923c;
    --orange-tint: #3d2716;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 0 16px 32px;
  background: linear-gradient(135deg, #1a43b8, #2563eb) top / 100% 240px no-repeat var(--page);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 144px;
  color: #ffffff;
  font-size: 30px;
  font-weight: 700;
  letter-spacing: -0.04em;
}

main {
  max-width: 420px;
  margin: 0 auto;
  padding: 28px 24px;
  border: 1px solid var(--card-outline);
  border-radius: 28px;
  background: var(--card);
  box-shadow: 0 6px 20px rgb(15 23 42 / 10%);
}

h1 {
  margin-bottom: 6px;
  font-size: 22px;
  letter-spacing: -0.02em;
}

p {
  color: var(--text-secondary);
}

strong {
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin: 18px 0 6px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border-radius: 14px;
  font: inherit;
  font-size: 16px;
}

input {
  border: 1px solid var(--field-outline);
  background: none;
  color: inherit;
}

input:focus {
  border-color: #2563eb;
  outline: 3px solid rgb(37 99 235 / 14%);
}

input[aria-invalid] {
  border-color: var(--red);
}

button {
  margin-top: 24px;
  border: 0;
  background: #2563eb;
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.error {
  margin-top: 6px;
  color: var(--red);
  font-size: 13px;
}

.footnote {
  margin-top: 14px;
  font-size: 13px;
  text-align: center;
}

.result {
  text-align: center;
}

.result svg {
  width: 56px;
  height: 56px;
  margin-bottom: 10px;
  padding: 15px;
  border-radius: 50%;
  overflow: visible;
  fill: none;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.success svg {
  background: var(--green-tint);
  stroke: var(--green);
}

.warning svg {
  background: var(--orange-tint);
  stroke: var(--orange);
}
