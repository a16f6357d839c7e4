export { PromotionFormScreen as default } from '@/screens/belts/promotion-form-screen';
