import type { TextStyle } from 'react-native';
import { sizes } from '../../constants/theme';

/** Props for a field that grows with its text. A phone's does so by itself; a browser's needs `fieldSizing`. */
export const LONG_TEXT = {
  multiline: true,
  style: { minHeight: sizes.smallFigure, textAlignVertical: 'top', fieldSizing: 'content' } as TextStyle,
};
