import { create } from 'zustand';

/** Online means that our own server answered the last request, whatever the phone's network says. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function noteConnection(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe(({ online }, before) => {
    if (online && !before.online) listener();
  });
}
