import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The phone's own lock: a fingerprint, a face, or its PIN, pattern or passcode. */
export const owner = {
  canConfirm: async () => (await getEnrolledLevelAsync()) > SecurityLevel.NONE,
  confirm: async ({ message, cancel }) =>
    (await authenticateAsync({ promptMessage: message, cancelLabel: cancel })).success,
};
