.launcher {
  position: fixed;
  right: 20px;
  bottom: max(20px, env(safe-area-inset-bottom));
  z-index: 2147483000;
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: var(--gradient);
  box-shadow: 0 8px 24px #1a43b859;
  color: #fff;
  outline-offset: 3px;
  transition: scale 0.15s;
}

.launcher:hover {
  scale: 1.05;
}

.launcher svg {
  width: 32px;
  height: 32px;
}

.launcher[aria-expanded='true'] [data-icon='logo'],
.launcher[aria-expanded='false'] [data-icon='collapse'] {
  display: none;
}

.badge {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 24px;
  padding: 0 5px;
  border: 2px solid #fff;
  border-radius: 12px;
  background: #dc2626;
  font-size: 12px;
  font-weight: 700;
  line-height: 20px;
}

dialog {
  --viewport-top: 0px;
  --viewport-height: 100dvh;

  position: fixed;
  inset: auto 20px calc(74px + max(20px, env(safe-area-inset-bottom))) auto;
  z-index: 2147483001;
  flex-direction: column;
  width: 390px;
  max-width: none;
  height: min(660px, 100dvh - 120px);
  max-height: none;
  padding: 0;
  overflow: clip;
  border: 0;
  border-radius: 20px;
  background: var(--wallpaper);
  box-shadow:
    0 0 0 1px #8494ab33,
    0 18px 56px #0f172a40;
  color: inherit;
}

dialog[open] {
  display: flex;
  animation: slide-in 0.18s ease-out;
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

.header {
  --accent: #fff;

  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 8px 14px 16px;
  background:
    radial-gradient(circle at 94% -30%, #ffffff17 74px, transparent 75px), var(--gradient);
  color: #fff;
}

.header > svg {
  width: 42px;
  height: 42px;
  padding: 8px;
  border-radius: 14px;
  background: #fff;
  color: var(--primary);
}

h2 {
  font-size: 17px;
  line-height: 1.3;
  letter-spacing: -0.2px;
}

.banner:not(:empty) {
  padding: 6px 12px;
  background: #334155;
  color: #fff;
  font-size: 13px;
  text-align: center;
}

@media (max-width: 520px), (max-height: 480px) {
  dialog {
    inset: var(--viewport-top) 0 auto;
    width: auto;
    height: var(--viewport-height);
    padding: 0 env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
    border-radius: 0;
    font-size: 16px;
  }

  .header {
    padding-block: calc(10px + env(safe-area-inset-top)) 10px;
  }
}
