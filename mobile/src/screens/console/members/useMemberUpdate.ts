import type { Member, MemberUpdate } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import { updateMember } from '../../../api/members';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';

/** The returned function rejects on failure, so that its form or dialog shows the error. */
export function useMemberUpdate(
  member: Member,
): (update: MemberUpdate, successMessage: string) => Promise<void> {
  const api = useApi();
  const { showToast } = useToast();
  const mutation = useMutation({
    mutationFn: (update: MemberUpdate) =>
      updateMember(api, member.user_id, update),
  });
  return async (update, successMessage) => {
    await mutation.mutateAsync(update);
    showToast({ message: successMessage, tone: 'success' });
  };
}
