import { decodedRouteSchema, encodeRoute } from '@route-distance/contract';
import { z } from 'zod';
import { strings } from '@/core/strings';
import { TABS, type TabIndex } from '../domain/draft';
import type { EarlierDraft } from '../domain/earlier-drafts';

const draftSchema = z.object({
  route: decodedRouteSchema,
  savedRouteId: z.string().optional(),
  ownerId: z.string().optional(),
  /** From version 1, which named no owner: the saved route has to tell. */
  ownerUnknown: z.boolean().optional(),
  wasOpen: z.boolean().optional(),
  /** The tab's last edit put this in the place of its newest earlier draft. */
  justReplaced: z.boolean().optional(),
});
export type StoredDraft = z.infer<typeof draftSchema>;

const fromVersion1 = (data: unknown) => ({
  ...z.looseObject({}).parse(data),
  ownerUnknown: true,
});

export function encodeDraft(draft: EarlierDraft) {
  const { savedRouteId, ownerId, wasOpen } = draft;
  return { route: encodeRoute(draft), savedRouteId, ownerId, wasOpen };
}

export const activeTabRecord = [
  'active-tab',
  { version: 1, schema: z.literal(TABS), what: strings.drawing.activeTab },
] as const;

/** A tab's keys and formats. There are two, so that an edit writes little. */
export function recordsOf(tab: TabIndex) {
  const name = strings.drawing.tabNames[tab]!;
  return {
    draft: [
      `draft/${tab}`,
      {
        version: 2,
        schema: draftSchema,
        upgrades: { 1: fromVersion1 },
        what: strings.drawing.draft(name),
      },
    ],
    earlier: [
      `replaced-drafts/${tab}`,
      {
        version: 2,
        schema: z.array(draftSchema),
        upgrades: { 1: z.array(z.transform(fromVersion1)).parse },
        what: strings.drawing.earlierDrafts(name),
      },
    ],
  } as const;
}
