import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PageFrame, useColumnStyle, type PageFrameProps } from './PageFrame';

export function Page({ children, ...frame }: PageFrameProps): ReactNode {
  return (
    <PageFrame {...frame}>
      <ScrollView contentContainerStyle={useColumnStyle(frame)} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </PageFrame>
  );
}
