import { router } from 'expo-router';
import { strings } from '@/core/strings';
import { MapIcon } from '@/core/ui/icons';
import { Message } from '@/core/ui/message';
import { Page } from '@/core/ui/page';

export function NotFoundScreen() {
  const { title, body, action } = strings.common.notFound;
  return (
    <Page title={title}>
      <Message
        icon={MapIcon}
        text={body}
        action={{ label: action, onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
