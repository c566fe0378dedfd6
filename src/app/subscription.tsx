export { SubscriptionScreen as default } from '@features/Subscription/SubscriptionScreen'
