import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import { colors, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { columnStyles } from './PageFrame';

interface Props {
  title: string;
  lead: string;
  children?: ReactNode;
}

/** The pages before Home: no band, the logo over a centred heading. */
export function EntryPage({ title, lead, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <StatusBar style="dark" />
      <ScrollView
        contentContainerStyle={[columnStyles.column, styles.content, { paddingBottom: bottom + space.section }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.heading}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <AppText kind="greeting" level={1} centered>
            {title}
          </AppText>
          <AppText centered>{lead}</AppText>
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.sheet },
  content: { flexGrow: 1, justifyContent: 'center', maxWidth: sizes.form, paddingTop: space.section, gap: space.lg },
  heading: { gap: space.sm },
  logo: { width: sizes.logo, height: sizes.logo, alignSelf: 'center', marginBottom: space.sm },
});
