import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CoreProvider } from '@/core/wiring/core-services';
import { AccountProvider } from '@/features/account';
import { DrawingProvider } from '@/features/drawing';
import { EffortProvider } from '@/features/effort';
import { ElevationProvider } from '@/features/elevation';
import { MapCentringProvider, PanelsProvider } from '@/features/home';
import { LibraryProvider } from '@/features/library';
import { PremiumProvider } from '@/features/premium';
import { SettingsProvider } from '@/features/settings';
import { SharingProvider } from '@/features/sharing';
import type { Services } from './start-services';

export function Providers({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  return (
    <QueryClientProvider client={services.core.queryClient}>
      <CoreProvider value={services.core}>
        <AccountProvider value={services.account}>
          <EffortProvider value={services.effort}>
            <DrawingProvider value={services.drawing}>
              <MapCentringProvider value={services.mapCentring}>
                <LibraryProvider value={services.library}>
                  <SharingProvider value={services.sharing}>
                    <ElevationProvider value={services.elevation}>
                      <PremiumProvider value={services.premium}>
                        <SettingsProvider value={services.settings}>
                          <PanelsProvider value={services.panels}>
                            {children}
                          </PanelsProvider>
                        </SettingsProvider>
                      </PremiumProvider>
                    </ElevationProvider>
                  </SharingProvider>
                </LibraryProvider>
              </MapCentringProvider>
            </DrawingProvider>
          </EffortProvider>
        </AccountProvider>
      </CoreProvider>
    </QueryClientProvider>
  );
}
