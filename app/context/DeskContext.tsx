import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { User } from '@quiz/core/accounts/user';
import type { Edition } from '../services/bank/Edition';
import type { Desk } from '../services/Desk';

const DeskContext = createContext<Desk | null>(null);

/** Mounted once a sign-in, so each user has a query cache of their own. */
export function DeskProvider({ desk, children }: { desk: Desk; children: ReactNode }): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }));
  return (
    <DeskContext value={desk}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </DeskContext>
  );
}

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('useDesk is for signed-in screens');
  return desk;
}

export function useUser(): User {
  return useStore(useDesk().user);
}

export function useEdition(): Edition {
  const edition = useStore(useDesk().bank.store, (state) => state.edition);
  if (!edition) throw new Error('useEdition is for screens behind the bank download');
  return edition;
}
