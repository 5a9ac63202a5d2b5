input[type='range'] {
  width: 240px;
  height: 44px;
  accent-color: var(--color-brand);
}
.wallpaper {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
  padding: 20px;
  overflow-x: auto;
  border-radius: 16px;
  background: color-mix(in srgb, var(--color-raised) 80%, var(--color-quiet));
}
.surface {
  display: grid;
  justify-items: start;
  gap: 8px;
}
.surface figcaption {
  color: var(--color-text);
}
.click-area {
  position: absolute;
  inset: 0;
  min-height: 0;
  border-radius: inherit;
  background: none;
}
.click-area:active {
  background: #8884;
}

.android-view {
  flex: none;
  max-width: 100%;
}
.android-view:has(> .click-area) {
  position: relative;
}
.LinearLayoutWidget {
  display: flex;
}
.FrameLayoutWidget {
  display: grid;
  grid-template: 100% / 100%;
  place-items: start;
}
.FrameLayoutWidget > * {
  grid-area: 1 / 1;
}
.TextWidget {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
  line-height: normal;
}

.sketch {
  position: relative;
  display: flex;
  flex-direction: column;
  border-radius: 24px;
  background: var(--color-canvas);
  color: var(--color-text);
}
.sketch p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.sketch-icon {
  font-family: MaterialIcons-Regular;
  line-height: 1;
  vertical-align: middle;
}
.sketch-lamp {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 30%;
  font-size: calc(var(--lamp-size, 38px) / 2);
}
.sketch-lamp[data-variant='lit'] {
  background: currentcolor;
  box-shadow: 0 0 0.8em color-mix(in srgb, currentcolor 28%, transparent);
}
.sketch-lamp[data-variant='lit'] > * {
  color: var(--color-on-lamp);
}
.sketch-lamp[data-variant='off'] {
  background: var(--color-raised);
}
.sketch-lamp[data-variant='outline'] {
  border: 2px solid;
}
.sketch-row {
  display: grid;
  flex: 1;
  gap: 10px;
}
.sketch-person {
  display: flex;
  align-items: center;
  gap: 10px;
}
.sketch-person > div {
  min-width: 0;
  max-width: 100%;
}
.sketch-name,
.sketch-title {
  font: 15px Manrope-Bold;
}
.sketch-title {
  color: var(--color-brand);
}
.sketch-status {
  font: 12px Inter-SemiBold;
}
.sketch-age {
  color: var(--tint, var(--color-quiet));
  font: 11px Inter-Regular;
}
.sketch .sketch-prompt {
  display: grid;
  gap: 6px;
  margin: auto;
  color: var(--tint, var(--color-brand));
  font: 15px Manrope-Bold;
  text-align: center;
  white-space: normal;
}
.sketch-prompt .sketch-icon {
  font-size: 36px;
}
.sketch-refresh {
  position: absolute;
  right: 0;
  bottom: 0;
  width: 44px;
  height: 44px;
  padding: 0;
  background: none;
  color: var(--color-brand);
  font-size: 20px;
}
.sketch-list {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  gap: 4px;
  margin-top: 6px;
  overflow-y: auto;
  scrollbar-width: none;
}
.sketch-list .sketch-person {
  padding: 8px;
  border-radius: 16px;
  background: var(--color-card);
}

.sketch.home {
  width: 338px;
  height: 158px;
  padding: 8px 16px 16px;
}
.sketch.large {
  --lamp-size: 44px;
  height: 354px;
}
/* SwiftUI scales a long status down to fit beside the larger lamp. */
.large .sketch-status {
  font-size: 11px;
}
.sketch.small {
  --lamp-size: 48px;
  width: 158px;
  padding-top: 16px;
}
.small .sketch-person {
  flex-direction: column;
  align-items: start;
  justify-content: space-between;
}
.small .sketch-name {
  font: 18px Manrope-ExtraBold;
}
.small .sketch-refresh {
  top: 0;
}
.sketch.watch {
  --lamp-size: 34px;
  width: 198px;
  height: 242px;
  padding: 18px 14px 0;
  overflow: hidden;
  border-radius: 44px;
  background: var(--color-deep);
}
.sketch.rectangular {
  --lamp-size: 32px;
  justify-content: center;
  gap: 2px;
  width: 184px;
  height: 80px;
  padding: 0 12px;
  border-radius: 18px;
}
.sketch.rectangular .sketch-prompt {
  font: 13px Inter-Regular;
}
.sketch.circular > .sketch-icon {
  font-size: 28px;
}
.sketch.circular {
  --lamp-size: 26px;
  align-items: center;
  justify-content: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
}
.sketch.text-line {
  max-width: 184px;
  padding: 4px 12px;
  font-size: 14px;
}
.sketch.tinted {
  --tint: white;
  color: white;
}
