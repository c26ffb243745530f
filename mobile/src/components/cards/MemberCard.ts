export { MemberCard } from '../rows/MemberCard';
