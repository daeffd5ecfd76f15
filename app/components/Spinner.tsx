import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';

export function Spinner(): ReactNode {
  const t = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.room} />;
}

const styles = StyleSheet.create({ room: { flexGrow: 1, padding: space.section } });
