import { palettes } from '../../src/shared/theme/tokens';

// Coordinates are on Android's 108 dp adaptive icon grid, of which a launcher shows the central 72.
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const GLYPH_VIEW_BOX = '25 25 58 58';

const colors = palettes.dark;

const DOOR_PATH = 'M42 47.5a3.5 3.5 0 0 1 3.5-3.5h17a3.5 3.5 0 0 1 3.5 3.5V80H42z';
const HANDLE_PATH = 'M58.5 63a2 2 0 1 0 4 0a2 2 0 1 0-4 0z';
const FLOOR_PATH = 'M38 79h32a1.25 1.25 0 0 1 0 2.5H38a1.25 1.25 0 0 1 0-2.5z';
const LAMP_PATH = 'M48.5 34h11a3.5 3.5 0 0 1 0 7h-11a3.5 3.5 0 0 1 0-7z';
const RAYS_PATH = 'M54 30v-3M44.5 31.5l-2-2.3M63.5 31.5l2-2.3';

const GRADIENTS = `
  <linearGradient id="wall" x2="0" y2="1">
    <stop offset=".15" stop-color="${colors.raised}"/>
    <stop offset=".85" stop-color="${colors.card}"/>
  </linearGradient>
  <linearGradient id="door" x2="0" y2="1">
    <stop stop-color="${colors.brand}"/>
    <stop offset="1" stop-color="${colors['brand-deep']}"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="${colors.video}" stop-opacity=".75"/>
    <stop offset=".45" stop-color="${colors.video}" stop-opacity=".22"/>
    <stop offset="1" stop-color="${colors.video}" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="lamp" r=".65">
    <stop stop-color="${colors.audio}"/>
    <stop offset="1" stop-color="${colors.video}"/>
  </radialGradient>`;

function drawRays(color: string): string {
  return `<path d="${RAYS_PATH}" stroke="${color}" stroke-width="2.2" stroke-linecap="round"/>`;
}

const BACKGROUND = '<rect width="108" height="108" fill="url(#wall)"/>';
const ROUNDED_BACKGROUND = '<rect x="18" y="18" width="72" height="72" rx="16" fill="url(#wall)"/>';

// The lamp is never green, so that the icon cannot be read as "Not on a call".
const FOREGROUND = `
  <path d="${DOOR_PATH}" fill="url(#door)"/>
  <circle cx="54" cy="37.5" r="28" fill="url(#glow)"/>
  <path d="${HANDLE_PATH}" fill="${colors['on-brand']}"/>
  <path d="${FLOOR_PATH}" fill="${colors.text}"/>
  <path d="${LAMP_PATH}" fill="url(#lamp)"/>
  ${drawRays(colors.video)}`;

const SILHOUETTE = `
  <path d="${DOOR_PATH}${HANDLE_PATH}" fill="white" fill-rule="evenodd"/>
  <path d="${FLOOR_PATH}${LAMP_PATH}" fill="white"/>
  ${drawRays('white')}`;

function buildSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${GRADIENTS}
  ${content}
</svg>
`;
}

export const artwork = {
  square: buildSvg(VISIBLE_VIEW_BOX, BACKGROUND + FOREGROUND),
  rounded: buildSvg(VISIBLE_VIEW_BOX, ROUNDED_BACKGROUND + FOREGROUND),
  tinted: buildSvg(VISIBLE_VIEW_BOX, `<rect width="108" height="108"/>${SILHOUETTE}`),
  adaptiveBackground: buildSvg(FULL_VIEW_BOX, BACKGROUND),
  adaptiveForeground: buildSvg(FULL_VIEW_BOX, FOREGROUND),
  adaptiveMonochrome: buildSvg(FULL_VIEW_BOX, SILHOUETTE),
  notification: buildSvg(GLYPH_VIEW_BOX, SILHOUETTE),
};
