import { failureOf } from '@/core/errors/failure';
import { notify, notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import {
  CircleUserRoundIcon,
  LogInIcon,
  LogOutIcon,
  Trash2Icon,
} from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import {
  useAccount,
  useAccountActions,
  useRequireSignIn,
} from '@/features/account';

const words = strings.settings;

export function AccountRows({ onDelete }: { onDelete(): void }) {
  const account = useAccount();
  const requireSignIn = useRequireSignIn();
  const { signOut } = useAccountActions();
  if (!account) {
    return (
      <ListRow
        icon={LogInIcon}
        title={strings.account.title}
        detail={words.signInDetail}
        onPress={() => requireSignIn(strings.account.purpose)}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={CircleUserRoundIcon}
        title={words.signedIn}
        detail={account.email}
      />
      <ListRow
        icon={LogOutIcon}
        title={words.signOut}
        trailing={null}
        onPress={() =>
          signOut().then(
            () => notify({ tone: 'info', ...words.signedOut }),
            (error) => notifyFailure(failureOf(error)),
          )
        }
      />
      <ListRow
        danger
        icon={Trash2Icon}
        title={words.deleteAccount}
        trailing={null}
        onPress={onDelete}
      />
    </>
  );
}
