import { decodedRouteSchema } from '@route-distance/contract';
import { router } from 'expo-router';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { useDrawing, type Draft, type TabIndex } from '@/features/drawing';
import { useSpeedKmh } from '@/features/effort';
import { linkTo } from '../../domain/draft-link';
import type { SavedRoute } from '../../domain/saved-route';

const text = strings.library.list;
const speed = (kmh: number) => strings.effort.speed(kmh.toFixed(2));

/** Opens a saved route in a tab, and goes to the map. */
export function useOpenRoute(saved: SavedRoute, onOpen: () => void) {
  const { openSaved } = useDrawing();
  const ownKmh = useSpeedKmh(saved.route.mode);

  return (tab: TabIndex) => {
    const decoded = decodedRouteSchema.safeParse(saved.route);
    if (!decoded.success) return notify({ tone: 'error', ...text.damaged });
    const draft: Draft = { ...decoded.data, ownerId: saved.sync?.ownerId };
    onOpen();
    openSaved(tab, draft, linkTo(saved));
    router.dismissTo('/');
    if (saved.speedKmh === ownKmh) return;
    const body = text.otherSpeedBody(speed(saved.speedKmh), speed(ownKmh));
    notify({ tone: 'info', title: text.otherSpeed, body });
  };
}
