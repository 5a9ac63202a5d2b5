* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
}
svg,
img,
iframe {
  display: block;
  max-width: 100%;
}
ol,
ul {
  list-style: none;
}
body {
  min-height: 100vh;
  background: linear-gradient(var(--color-deep), var(--color-canvas));
  color: var(--color-text);
  color-scheme: light dark;
  font:
    15px/1.45 Inter-Regular,
    sans-serif;
}
h1 {
  color: var(--color-brand);
  font: 26px/1.1 Manrope-ExtraBold;
}
h2 {
  color: var(--color-quiet);
  font: 12px Inter-SemiBold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
h3 {
  font: 18px Manrope-Bold;
}
b {
  font-family: Inter-SemiBold;
  font-weight: normal;
}
button {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--color-raised);
  color: inherit;
  font: 14px Inter-SemiBold;
  cursor: pointer;
}
button:active {
  opacity: 0.75;
}
button.primary {
  background: linear-gradient(135deg, var(--color-brand), var(--color-brand-deep));
  color: var(--color-on-brand);
}
[role='alert'] {
  color: var(--color-video);
}
.workbench {
  display: grid;
  gap: 20px;
  max-width: 1340px;
  margin: auto;
  padding: 24px;
}
.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.spacer {
  flex: 1;
}
.hint {
  color: var(--color-quiet);
  font: 14px/1.45 Inter-Regular;
}
.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 28px;
  list-style: decimal inside;
}
.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
}
.column {
  flex: 1 1 340px;
}
.panel {
  padding: 20px;
  border-radius: 24px;
  background: var(--color-card);
}
.inset {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--color-canvas);
  text-align: left;
  overflow-wrap: anywhere;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-right: 8px;
  cursor: pointer;
}
.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--color-brand);
}
.choices {
  display: flex;
  flex: 1;
  border-radius: 22px;
  background: var(--color-raised);
}
.choices button {
  flex: 1;
  white-space: nowrap;
}
.choices [aria-pressed='true'] {
  background: var(--selected, var(--color-brand));
  color: var(--color-on-lamp);
}
.choices [value='free'] {
  --selected: var(--color-free);
}
.choices [value='audio'] {
  --selected: var(--color-audio);
}
.choices [value='video'] {
  --selected: var(--color-video);
}
.qr-code {
  width: 148px;
  height: 148px;
  border-radius: 12px;
}
.device {
  position: relative;
  width: 406px;
  max-width: calc(100vw - 48px);
  height: clamp(560px, 100vh - 230px, 800px);
  overflow: hidden;
  border: 8px solid var(--color-raised);
  border-radius: 44px;
}
.device.tablet {
  width: 880px;
}
.device iframe {
  width: 100%;
  height: 100%;
}
.screen-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 12px;
  place-content: center;
  text-align: center;
}
.screen-overlay.locked {
  background: var(--color-deep);
}
.screen-overlay.dimmed {
  backdrop-filter: brightness(0.45);
  pointer-events: none;
}
