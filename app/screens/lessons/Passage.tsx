import RenderHTML, { isDomText, type CustomBlockRenderer } from '@native-html/render';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, MAX_TEXT_SCALE, sizes, space, typeScale } from '../../constants/theme';
import { textStyles } from '../../constants/tokenStyles';

const Heading: CustomBlockRenderer = ({ tnode }) => (
  <AppText kind="section" level={2} style={styles.heading}>
    {tnode.domNode?.children.filter(isDomText).map(({ data }) => data)}
  </AppText>
);

const [fontSize, lineHeight] = typeScale.input;
const SPACED = { marginTop: space.xs, marginBottom: space.xs };
const LOOK = {
  contentWidth: sizes.column,
  // The base sizes the bullets; the words take the app's own style, which follows the reader's text size.
  baseStyle: { fontSize, lineHeight, color: colors.paragraph },
  defaultTextProps: { style: textStyles.input, maxFontSizeMultiplier: MAX_TEXT_SCALE },
  tagsStyles: { p: SPACED, ul: SPACED },
  renderers: { h2: Heading },
  renderersProps: { ul: { markerBoxStyle: { paddingRight: space.sm } } },
};

/** Draws what `passageHtml` made of plain text, which can hold no script, link or image. */
export function Passage({ html }: { html: string }): ReactNode {
  return <RenderHTML source={useMemo(() => ({ html }), [html])} {...LOOK} />;
}

const styles = StyleSheet.create({ heading: { marginTop: space.md, marginBottom: space.xs } });
