import { router, type Href } from 'expo-router';

/** Goes to the screen before, or to `parent` when a link or a reload opened this one directly. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
