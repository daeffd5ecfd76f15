import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  link?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, link, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText kind="section" level={2} style={styles.title}>
          {title}
        </AppText>
        {link ? <Button look="link" {...link} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
