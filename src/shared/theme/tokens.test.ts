import { palettes } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', scheme => {
  it.each([
    [
      ['text', 'quiet', 'brand', 'video', 'audio', 'free', 'offline'],
      ['deep', 'canvas', 'card', 'raised'],
    ],
    [['on-brand'], ['brand', 'brand-deep']],
    [['on-lamp'], ['video', 'audio', 'free']],
  ])('has a contrast of at least 4.5 for %j on %j', (foregrounds, backgrounds) => {
    const palette = palettes[scheme];
    const ratios = foregrounds.flatMap(foreground =>
      backgrounds.map(background => getContrastRatio(palette[foreground], palette[background])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
