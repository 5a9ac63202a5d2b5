import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { palettes, type ColorScheme, type ColorToken } from '../../src/shared/theme/tokens';
import { artwork } from './artwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Doorlight/Images.xcassets';
const WATCH_ASSET_CATALOG = 'ios/DoorlightWatch/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_SIZE = 112;
const PNG_COLOR_TYPE_RGB = 2;

const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', svg: artwork.rounded, size: 48 },
  { type: 'mipmap', name: 'ic_launcher_background', svg: artwork.adaptiveBackground, size: 108 },
  { type: 'mipmap', name: 'ic_launcher_foreground', svg: artwork.adaptiveForeground, size: 108 },
  { type: 'mipmap', name: 'ic_launcher_monochrome', svg: artwork.adaptiveMonochrome, size: 108 },
  { type: 'drawable', name: 'ic_notification', svg: artwork.notification, size: 24 },
  { type: 'drawable', name: 'launch_icon', svg: artwork.rounded, size: LAUNCH_ICON_SIZE },
];

function writeOutput(filePath: string, content: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function renderPng(svg: string, width: number): Buffer {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

/** The App Store rejects an icon that has an alpha channel. */
function renderAppleIcon(svg: string): Buffer {
  return PNG.sync.write(PNG.sync.read(renderPng(svg, 1024)), { colorType: PNG_COLOR_TYPE_RGB });
}

function writeAssetContents(directory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeOutput(`${directory}/Contents.json`, `${json}\n`);
}

function writeIosAppIcon(): void {
  const directory = `${IOS_ASSET_CATALOG}/AppIcon.appiconset`;
  // Xcode derives every smaller size from this one.
  const image = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  const tintedAppearance = { appearance: 'luminosity', value: 'tinted' };
  writeOutput(`${directory}/icon.png`, renderAppleIcon(artwork.square));
  writeOutput(`${directory}/icon-tinted.png`, renderAppleIcon(artwork.tinted));
  writeAssetContents(directory, {
    images: [
      { ...image, filename: 'icon.png' },
      { ...image, filename: 'icon-tinted.png', appearances: [tintedAppearance] },
    ],
  });
}

function writeWatchAppIcon(): void {
  const directory = `${WATCH_ASSET_CATALOG}/AppIcon.appiconset`;
  writeOutput(`${directory}/icon.png`, renderAppleIcon(artwork.square));
  writeAssetContents(directory, {
    images: [{ idiom: 'universal', platform: 'watchos', size: '1024x1024', filename: 'icon.png' }],
  });
}

function writeIosLaunchIcon(): void {
  const directory = `${IOS_ASSET_CATALOG}/LaunchIcon.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `icon@${scale}x.png`;
    writeOutput(`${directory}/${filename}`, renderPng(artwork.rounded, LAUNCH_ICON_SIZE * scale));
    images.push({ idiom: 'universal', scale: `${scale}x`, filename });
  }
  writeAssetContents(directory, { images });
}

function formatIosColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hexColor.slice(index, index + 2)}`);
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
}

function writeIosColor(name: string, token: ColorToken): void {
  writeAssetContents(`${IOS_ASSET_CATALOG}/${name}.colorset`, {
    colors: [
      { idiom: 'universal', color: formatIosColor(palettes.light[token]) },
      {
        idiom: 'universal',
        color: formatIosColor(palettes.dark[token]),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  });
}

function writeAndroidImages(): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { type, name, svg, size } of ANDROID_IMAGES) {
      const filePath = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      writeOutput(filePath, renderPng(svg, size * scale));
    }
  }
}

function writeAndroidColors(directory: string, scheme: ColorScheme): void {
  writeOutput(
    `${ANDROID_RESOURCES}/${directory}/colors.xml`,
    `<!-- Generated from the theme tokens by \`npm run icons\`. -->
<resources>
    <color name="canvas">${palettes[scheme].canvas}</color>
    <color name="brand">${palettes[scheme].brand}</color>
</resources>
`,
  );
}

writeOutput('assets/icon.svg', artwork.rounded);

writeAssetContents(IOS_ASSET_CATALOG, {});
writeIosAppIcon();
writeIosLaunchIcon();
writeIosColor('Canvas', 'canvas');
writeIosColor('Brand', 'brand');

writeAssetContents(WATCH_ASSET_CATALOG, {});
writeWatchAppIcon();

writeAndroidImages();
writeAndroidColors('values', 'light');
writeAndroidColors('values-night', 'dark');
