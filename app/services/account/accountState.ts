import type { SignedIn, User } from '@quiz/core/accounts/user';

export type AccountState =
  | { status: 'signedOut'; /** Set when the sign-in ended without the user asking. */ lapsedUsername?: string }
  | ({ status: 'signedIn' } & SignedIn);

export type AccountEvent =
  | ({ type: 'signedIn' } & SignedIn)
  | { type: 'signedOut'; lapsedUsername?: string }
  | { type: 'tokenRevoked'; token: string }
  | { type: 'userChanged'; user: User };

/** No event stands for a network failure, so none can sign anyone out. */
export function nextAccountState(state: AccountState, event: AccountEvent): AccountState {
  switch (event.type) {
    case 'signedIn':
      return { status: 'signedIn', token: event.token, user: event.user };
    case 'signedOut':
      return { status: 'signedOut', lapsedUsername: event.lapsedUsername };
    case 'tokenRevoked':
      return state.status === 'signedIn' && state.token === event.token
        ? { status: 'signedOut', lapsedUsername: state.user.username }
        : state;
    case 'userChanged': {
      if (state.status !== 'signedIn' || state.user.id !== event.user.id) return state;
      return JSON.stringify(state.user) === JSON.stringify(event.user) ? state : { ...state, user: event.user };
    }
  }
}
