export { TripReviewScreen as default } from '@features/Underway/Review/TripReviewScreen'
