import RenderHTML, { type MixedStyleRecord } from '@native-html/render';
import { useMemo, type ReactNode } from 'react';
import { colors, MAX_TEXT_SCALE, sizes, space, typeScale, weights } from '../../constants/theme';

const [fontSize, lineHeight] = typeScale.input;
const BASE = { fontFamily: weights.prose, fontSize, lineHeight, color: colors.paragraph };
const SPACED = { marginTop: space.xs, marginBottom: space.xs };
const TAGS: MixedStyleRecord = {
  p: SPACED,
  ul: SPACED,
  h2: {
    ...SPACED,
    marginTop: space.md,
    fontFamily: weights.heading,
    fontSize: typeScale.section[0],
    fontWeight: 'normal',
    color: colors.text,
  },
};
const FONTS = Object.values(weights);
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_TEXT_SCALE };

/** Draws what `passageHtml` made of plain text, which can hold no script, link or image. */
export function Passage({ html }: { html: string }): ReactNode {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <RenderHTML
      source={source}
      contentWidth={sizes.column}
      baseStyle={BASE}
      tagsStyles={TAGS}
      systemFonts={FONTS}
      defaultTextProps={TEXT_PROPS}
    />
  );
}
