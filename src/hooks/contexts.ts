import type { Crew, Me } from '@chatpace/contract';
import type { ImageSource } from 'expo-image';
import { createContext, useContext } from 'react';
import type { Device } from '../device/device';
import type { Account } from '../stores/account';
import type { Gate } from '../stores/gate';

export function requiredContext<T>(name: string) {
  const context = createContext<T | null>(null);
  function useRequired() {
    const value = useContext(context);
    if (!value) throw new Error(`No ${name} is provided here`);
    return value;
  }
  return [context, useRequired] as const;
}

export interface Identity {
  name: string;
  avatar: ImageSource | null;
  /** False for a deleted account, and for someone who has not been fetched yet. */
  known: boolean;
}

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
export const [GateContext, useGate] = requiredContext<Gate>('gate');
export const [AccountContext, useAccount] = requiredContext<Account>('account');
/** The user's own record, with their waiting changes. */
export const [MeContext, useMe] = requiredContext<Me>('user');
export const [IdentifyContext, useIdentify] = requiredContext<(userId: string | null) => Identity>('directory');
/** The crew that this screen belongs to. */
export const [CrewContext, useCrew] = requiredContext<Crew>('crew');
