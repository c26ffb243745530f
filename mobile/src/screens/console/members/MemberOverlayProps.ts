import type { Member } from '@tabard/contract';

export interface MemberOverlayProps {
  member: Member;
  onClose: () => void;
}
