import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon name={icon} color="supporting" size={sizes.emptyIcon} />
      <AppText kind="input" color="paragraph" centered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.lg, paddingVertical: space.section * 2 },
});
