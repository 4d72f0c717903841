import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { describeFailure, failureOf } from '@/core/errors/failure';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { goBack } from '@/core/ui/go-back';
import { CircleAlertIcon } from '@/core/ui/icons';
import { Message } from '@/core/ui/message';
import { Page } from '@/core/ui/page';
import { Shimmer } from '@/core/ui/shimmer';
import { TitleCard } from '@/core/ui/title-card';
import { DistanceFigure, RouteViewer, SummaryCard } from '@/features/drawing';
import { EffortReadout } from '@/features/effort';
import { readToken } from '../../domain/read-token';
import { useShareLinks } from '../sharing-context';
import { CopyButton } from './copy-button';

const text = strings.sharing.viewer;

/** The read-only view of the route behind a link. */
export function SharedRouteScreen() {
  const token = readToken(String(useLocalSearchParams().token));
  const links = useShareLinks();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['share', token],
    queryFn: () => (token ? links.open(token) : null),
    gcTime: 0,
  });

  if (data) {
    const { distanceM, mode } = data.route;
    return (
      <RouteViewer key={token} route={data.route}>
        <TitleCard title={data.name} onBack={goBack} />
        <SummaryCard
          distance={
            <DistanceFigure>{formatDistance(distanceM)}</DistanceFigure>
          }
        >
          <EffortReadout
            showLength={(format) => format(distanceM)}
            mode={mode}
            speedKmh={data.speedKmh}
          />
        </SummaryCard>
        <CopyButton snapshot={data} />
      </RouteViewer>
    );
  }

  const problem = error
    ? {
        text: describeFailure(failureOf(error)).body,
        action: { label: strings.common.retry, onPress: () => refetch() },
      }
    : {
        text: text.gone,
        action: {
          label: strings.common.notFound.action,
          onPress: () => router.dismissTo('/'),
        },
      };
  return (
    <Page title={text.title}>
      {isFetching ? (
        <Shimmer />
      ) : (
        <Message icon={CircleAlertIcon} {...problem} />
      )}
    </Page>
  );
}
