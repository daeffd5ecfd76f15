import { createContext, use } from 'react';
import type { Shell } from '../services/Shell';

export const ShellContext = createContext<Shell | null>(null);

export function useShell(): Shell {
  const shell = use(ShellContext);
  if (!shell) throw new Error('useShell needs a ShellContext above it');
  return shell;
}
