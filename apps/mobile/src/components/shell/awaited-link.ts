import { getLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

const SIGNED_IN_PATH =
  /^(?:https?:\/\/[^/]+\/|[\w-]+:\/\/\/?)((?:room\/|new-room|account|sync-status).*)/;

// Read at launch, before the router turns a signed-out visitor's address into that of Sign in.
let link = getLinkingURL()?.match(SIGNED_IN_PATH)?.[1];

/** Opens the link that the app was launched with once its visitor has signed in. */
export function useAwaitedLink(restored: boolean, signedIn: boolean): void {
  const waited = useRef(false);
  useEffect(() => {
    if (!restored) return;
    if (!signedIn) waited.current = true;
    else {
      if (link && waited.current) router.push(`/${link}` as Href, { withAnchor: true });
      link = undefined;
    }
  }, [restored, signedIn]);
}
