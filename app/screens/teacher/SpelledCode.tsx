import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, space } from '../../constants/theme';

/** A code that someone will read out or copy. */
export function SpelledCode({ code }: { code: string }): ReactNode {
  return (
    <AppText selectable centered testID="code" kind="greeting" color="onPrimaryWash" style={styles.code}>
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.md, borderRadius: radii.field, backgroundColor: colors.primaryWash, letterSpacing: space.xs },
});
