import type { AccountApi } from './ports';

type Erase = (userId: string) => Promise<void> | void;
type ListOwners = () => Promise<readonly (string | undefined)[]>;

/** What other features keep on the device for an account. */
export function createAccountData(api: AccountApi) {
  const holders: { erase: Erase; owners?: ListOwners }[] = [];

  return {
    register(erase: Erase, owners?: ListOwners): void {
      holders.push({ erase, owners });
    },

    async erase(userId: string): Promise<void> {
      await Promise.all(holders.map(({ erase }) => erase(userId)));
    },

    /** The owners that the server has deleted. No answer counts as not. */
    async findDeleted(exceptId: string | undefined): Promise<string[]> {
      const owners = await Promise.all(holders.map(({ owners }) => owners?.()));
      const deleted: string[] = [];
      for (const userId of new Set(owners.flat())) {
        if (!userId || userId === exceptId) continue;
        if (await api.isDeleted(userId).catch(() => false))
          deleted.push(userId);
      }
      return deleted;
    },
  };
}
