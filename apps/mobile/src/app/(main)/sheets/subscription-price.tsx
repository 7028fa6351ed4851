export { SubscriptionPriceSheet as default } from '../../../features/subscriptions/SubscriptionPriceSheet';
