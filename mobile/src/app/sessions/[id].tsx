export { SessionDetailScreen as default } from '@/screens/session-detail/session-detail-screen';
