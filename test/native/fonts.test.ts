import path from 'node:path';
import { fontFamilies } from '@shared/theme/tokens';
import { APP_GRADLE_PATH } from './support/androidProject';
import { listFiles, readBytes, readCaptures } from './support/projectFiles';
import { getTarget, listPhaseFiles, readInfoPlist } from './support/xcodeProject';

const POSTSCRIPT_NAME_ID = 6;

const target = getTarget('Doorlight');
const iosFontPaths = listPhaseFiles(target, 'Resources').filter(file => file.endsWith('.ttf'));

/** Reads the UTF-16BE PostScript name from the font's OpenType `name` table. */
function readPostScriptName(fontPath) {
  const font = readBytes(fontPath);
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const records = Array.from({ length: table.readUInt16BE(2) }, (_, index) =>
    table.subarray(6 + index * 12),
  );
  const record = records.findLast(candidate => candidate.readUInt16BE(6) === POSTSCRIPT_NAME_ID);
  const offset = table.readUInt16BE(4) + record.readUInt16BE(10);
  const bytes = table.subarray(offset, offset + record.readUInt16BE(8));
  return bytes.swap16().toString('utf16le');
}

describe.each(Object.values(fontFamilies))('the font %s', fontFamily => {
  test('is bundled on iOS', () => {
    expect(iosFontPaths.map(readPostScriptName)).toContain(fontFamily);
  });

  test('is bundled on Android', () => {
    const [fontPath] = readCaptures(APP_GRADLE_PATH, new RegExp(`"${fontFamily}": "(.+)"`));
    expect(readPostScriptName(`node_modules/@expo-google-fonts/${fontPath}`)).toBe(fontFamily);
  });
});

test('Info.plist registers the text fonts and the icon font', () => {
  const iconFontDirectory = 'node_modules/@react-native-vector-icons/material-icons/fonts';
  const fontPaths = [...iosFontPaths, ...listFiles(iconFontDirectory, /\.ttf$/)];
  expect(readInfoPlist(target).UIAppFonts).toEqual(fontPaths.map(file => path.basename(file)));
});
