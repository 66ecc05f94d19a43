import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../../assets/icons/glyphMap.json';

/** After using a new Material icon's name, run `npm run icons` to add its glyph. */
export const IconSet = createIconSet(
  glyphMap,
  'FootlightIcons',
  require('../../../assets/icons/FootlightIcons.ttf'),
);
