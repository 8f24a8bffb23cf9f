export { MainStack as default } from "@/features/home/components/main-stack";
export { RouteErrorScreen as ErrorBoundary } from "@/features/home/components/route-error-screen";

// Puts Home under a screen that a link opens directly.
export const unstable_settings = { anchor: "(tabs)" };
