import { router } from 'expo-router';

/** Goes back a page, or to the map if a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
