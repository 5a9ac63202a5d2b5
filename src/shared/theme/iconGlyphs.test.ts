import materialGlyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import { ICON_GLYPHS } from './iconGlyphs';

it('has the code points of the Material Icons font', () => {
  expect(materialGlyphs).toMatchObject(ICON_GLYPHS);
});
