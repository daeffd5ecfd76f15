import { useStore } from 'zustand';
import { networkStore } from '../services/network';

export function useOnline(): boolean {
  return useStore(networkStore, (state) => state.online);
}
