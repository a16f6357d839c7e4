export { MembersScreen as default } from '@/screens/gym/members-screen';
