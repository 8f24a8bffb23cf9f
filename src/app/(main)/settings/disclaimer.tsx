export { DisclaimerReviewScreen as default } from "@/features/settings/screens/disclaimer-review-screen";
