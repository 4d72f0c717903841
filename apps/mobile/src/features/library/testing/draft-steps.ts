import { decodeRoute } from '@route-distance/contract';
import { expect } from 'vitest';
import { linkTo } from '../domain/draft-link';
import { markedRoute, markOf } from './sample-routes';
import { pass } from './test-clock';

const markIn = ({ points }) =>
  points[1] && Math.round((points[1].lat - 35) * 1000);
const tabsOf = ({ drafts }) => drafts.state.getState().tabs;

/** Each tab's draft and earlier drafts, by mark, link and owner. */
export const draftsOn = (device) =>
  tabsOf(device).map(({ draft, earlier }) =>
    [draft, ...earlier].map((d) => [markIn(d), d.savedRouteId, d.ownerId]),
  );

/**
 * What users do in the three tabs. Each drawing has a longitude of its own,
 * which its edits keep: that tells which route its user means by Update.
 */
export function createDraftSteps({ homes, live }) {
  /** By longitude: the mark that the drawing was opened from or saved as. */
  const savedAs = new Map();
  /** By mark: the account whose cloud route it is, or was drawn from. */
  const secrets = new Map();

  function newLongitude(mark?) {
    const lng = savedAs.size;
    savedAs.set(lng, mark);
    return lng;
  }
  const movedTo = (lng) => (outline) => ({
    ...outline,
    points: outline.points.map(({ lat }) => ({ lat, lng })),
  });

  function draw({ drafts, items }, n) {
    const before = drafts.draft();
    const mark = homes.size + 1;
    homes.set(mark, items);
    secrets.set(mark, secrets.get(markIn(before)));
    const route = markedRoute(mark, { memo: n % 3 > 0 });
    drafts.apply(() => movedTo(before.points[0]?.lng ?? newLongitude())(route));
    return mark;
  }

  /** As the Save dialog does it, mostly by its main button. */
  async function drawAndSave(device, n) {
    const { drafts, library } = device;
    const mark = draw(device, n);
    const route = drafts.draft();
    const { lng } = route.points[0];
    const updates = n % 5 > 0;
    const replaces = updates && device.find(savedAs.get(lng));
    const updating = updates ? route.savedRouteId : undefined;
    const name = `Route ${mark}`;
    const result = await library.save({ name, route, speedKmh: 4.8, updating });
    if (result.isErr()) return;
    const ownerId = result.value.route.sync?.ownerId;
    drafts.link(drafts.activeTab(), linkTo(result.value.route), ownerId);
    if (ownerId) homes.set(mark, device.userId);
    secrets.set(mark, ownerId);
    if (replaces) live.delete(savedAs.get(lng));
    live.set(mark, name);
    savedAs.set(lng, mark);
  }

  const keepingDrafts = (interrupt) => async (device, n) => {
    // Any change makes up for the writes that a full disk refused.
    device.disk.full = false;
    device.drafts.select(n % 3);
    await pass();
    const before = draftsOn(device);
    await interrupt(device);
    expect(draftsOn(device)).toEqual(before);
  };

  const steps = {
    draw,
    drawAndSave,
    openInTab(device, n) {
      const routes = device.routes().sort((a, b) => markOf(a) - markOf(b));
      const saved = routes[n % routes.length];
      if (!saved) return;
      const route = {
        ...decodeRoute(saved.route),
        ownerId: saved.sync?.ownerId,
      };
      const opened = movedTo(newLongitude(markOf(saved)))(route);
      device.drafts.replace(n % 3, opened, linkTo(saved));
      device.drafts.select(n % 3);
    },
    copy({ drafts }, n) {
      const before = drafts.draft(n % 3);
      drafts.copyTo(n % 3);
      if (drafts.draft(n % 3) !== before)
        drafts.amend(movedTo(newLongitude()), n % 3);
    },
    select: ({ drafts }, n) => drafts.select(n % 3),
    clear: ({ drafts }) => drafts.clear(),
    undo: ({ drafts }) => drafts.undo(),
    redo: ({ drafts }) => drafts.redo(),
    restore: ({ drafts }, n) => drafts.restore(n % 3),
    reopen: keepingDrafts((device) => device.restart()),
    lend: keepingDrafts(async (device) => {
      const { userId } = device;
      await device.signInAs('guest');
      await device.restart();
      await device.signInAs(userId);
    }),
  };

  function expectNoLeak(device) {
    for (const { draft, earlier, past, future } of tabsOf(device)) {
      const undoable = [...past, ...future].map(({ outline }) => outline);
      for (const mark of [draft, ...earlier, ...undoable].map(markIn))
        expect([undefined, device.userId]).toContain(secrets.get(mark));
    }
  }

  return { steps, expectNoLeak };
}
