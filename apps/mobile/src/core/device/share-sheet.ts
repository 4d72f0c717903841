import { Platform, Share } from 'react-native';

/**
 * Offers a link to other apps. Resolves to false if the user dismissed the
 * sheet, or if there is none, as in most desktop browsers.
 */
export async function openShareSheet(title: string, url: string) {
  // Android sends only the message.
  const link = Platform.OS === 'android' ? { message: url } : { url };
  return Share.share({ title, ...link }, { subject: title }).then(
    (result) => result?.action !== 'dismissedAction',
    () => false,
  );
}
