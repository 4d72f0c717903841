export { BannerAd } from './presentation/banner-ad';
export { PremiumProvider } from './presentation/premium-context';
export { PremiumScreen } from './presentation/premium-screen';
export { UpsellSheet } from './presentation/upsell-sheet';
export { useMembership } from './presentation/use-membership';
