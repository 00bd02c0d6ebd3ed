import { useEffect, useState } from "react";

import type { Store } from "../fakes/Store";

/** Unlike useSyncExternalStore, renders once for a burst of changes, such as 60 new triggers. */
export function useStore<State>(store: Store<State>): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    setState(store.getState());
    return store.subscribe((nextState) => setState(nextState));
  }, [store]);
  return state;
}
