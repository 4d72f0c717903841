import type { CoreServices } from '@/core/wiring/core-services';
import { createShareApi } from '@/features/sharing/data/share-api';

export const wireSharing = ({ api }: CoreServices) => createShareApi(api);
