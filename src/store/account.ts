import { createContext, useContext } from 'react';
import type { Fleet, User } from '../api/types';

export interface Account {
  user?: User;
  fleet?: Fleet;
}

/** A context, so that the navigator removes a screen in the render that removes its fleet. */
export const AccountContext = createContext<Account>({});

export function useUser(): User {
  const { user } = useContext(AccountContext);
  if (!user) {
    throw new Error('useUser() requires a route that needs a signed-in user.');
  }
  return user;
}

export function useFleet(): Fleet {
  const { fleet } = useContext(AccountContext);
  if (!fleet) {
    throw new Error(
      "useFleet() requires a route whose access is 'fleet' or 'owner'.",
    );
  }
  return fleet;
}

export function useIsOwner(): boolean {
  return useFleet().role === 'owner';
}
