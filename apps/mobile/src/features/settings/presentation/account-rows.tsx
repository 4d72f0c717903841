import { strings } from '@/core/strings';
import { CircleUserRoundIcon, LogInIcon, Trash2Icon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { useAccount, useRequireSignIn, useViewerId } from '@/features/account';
import { SignOutRow } from './sign-out-row';

const words = strings.settings;

export function AccountRows({ onDelete }: { onDelete(): void }) {
  const account = useAccount();
  const viewerId = useViewerId();
  const requireSignIn = useRequireSignIn();
  return (
    <>
      {account ? (
        <ListRow
          icon={CircleUserRoundIcon}
          title={words.signedIn}
          detail={account.email}
        />
      ) : (
        <ListRow
          icon={LogInIcon}
          title={strings.account.title}
          detail={viewerId ? words.sessionEnded : words.signInDetail}
          onPress={() => requireSignIn(strings.account.purpose)}
        />
      )}
      {viewerId !== undefined && <SignOutRow />}
      {account && (
        <ListRow
          danger
          icon={Trash2Icon}
          title={words.deleteAccount}
          trailing={null}
          onPress={onDelete}
        />
      )}
    </>
  );
}
