import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { CoreProvider } from '@/core/wiring/core-services';
import { AccountProvider } from '@/features/account';
import { DrawingProvider } from '@/features/drawing';
import { EffortProvider } from '@/features/effort';
import { ElevationProvider } from '@/features/elevation';
import { MapCentringProvider, PanelsProvider } from '@/features/home';
import { LibraryProvider } from '@/features/library';
import { PremiumProvider } from '@/features/premium';
import { ContactProvider } from '@/features/settings';
import { SharingProvider } from '@/features/sharing';
import type { Services } from './start-services';

function provide<Service>(
  Provider: ComponentType<{ value: NoInfer<Service>; children: ReactNode }>,
  service: Service,
) {
  return (inner: ReactNode) => <Provider value={service}>{inner}</Provider>;
}

export function Providers({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const wrappers = [
    provide(CoreProvider, services.core),
    provide(AccountProvider, services.account),
    provide(EffortProvider, services.effort),
    provide(DrawingProvider, services.drawing),
    provide(MapCentringProvider, services.mapCentring),
    provide(PanelsProvider, services.panels),
    provide(LibraryProvider, services.library),
    provide(SharingProvider, services.sharing),
    provide(ElevationProvider, services.elevation),
    provide(PremiumProvider, services.premium),
    provide(ContactProvider, services.contact),
  ];
  return (
    <QueryClientProvider client={services.core.queryClient}>
      {wrappers.reduceRight<ReactNode>((inner, wrap) => wrap(inner), children)}
    </QueryClientProvider>
  );
}
