import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { reportError } from '@/core/device/crash-reports';
import { strings } from '@/core/strings';
import { CircleAlertIcon } from '@/core/ui/icons';
import { Message } from '@/core/ui/message';
import { Page } from '@/core/ui/page';

/** Stands in for a screen that crashed. The services, and drafts, live on. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  const { title, body, action } = strings.common.crash;
  return (
    <Page title={title} onBack={retry}>
      <Message
        icon={CircleAlertIcon}
        text={body}
        action={{ label: action, onPress: retry }}
      />
    </Page>
  );
}
