import { TabErrorScreen } from "@/features/home/components/route-error-screen";

export { HomeTabs as default } from "@/features/home/components/home-tabs";

export const unstable_settings = { screenErrorBoundary: TabErrorScreen };
