import { AppFrame } from "@/components/navigation/app-frame";
import { AnalyticsEffects } from "@/features/analytics/components/analytics-effects";
import { AppLockGate } from "@/features/app-lock/components/app-lock-gate";
import { RootStack } from "@/features/home/components/root-stack";
import { StoreErrorBoundary } from "@/features/home/components/store-error-boundary";
import { StoreGate } from "@/features/startup/components/store-gate";

export { RouteErrorScreen as ErrorBoundary } from "@/features/home/components/route-error-screen";

export default function RootLayout() {
  return (
    <AppFrame>
      <StoreGate>
        <AnalyticsEffects />
        <AppLockGate>
          <StoreErrorBoundary>
            <RootStack />
          </StoreErrorBoundary>
        </AppLockGate>
      </StoreGate>
    </AppFrame>
  );
}
