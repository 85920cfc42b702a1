import { useStore } from 'zustand';
import type { LiveState } from '../stores/liveness';
import { useAccount } from './contexts';

export const useLive = <T>(select: (state: LiveState) => T) => useStore(useAccount().liveness.store, select);
