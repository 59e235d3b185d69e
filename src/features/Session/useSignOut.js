import { useConfirm } from '../../context/ConfirmContext';
import { useServices } from '../../context/ServicesContext';
import { useUnsentCount } from '../Unsent/UnsentCards';

/** Makes the function that signs out, after saying what becomes of the letters on the phone. */
export function useSignOut() {
  const { signOut } = useServices();
  const confirm = useConfirm();
  const n = useUnsentCount();
  return async () => (await confirm(n ? 'signOutWithUnsent' : 'signOut', { n })) && signOut();
}
