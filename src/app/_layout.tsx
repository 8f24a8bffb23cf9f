import { AppFrame } from "@/components/navigation/app-frame";
import { RootStack } from "@/features/home/components/root-stack";
import { StoreGate } from "@/features/startup/components/store-gate";

export { RouteErrorScreen as ErrorBoundary } from "@/features/home/components/route-error-screen";

export default function RootLayout() {
  return (
    <AppFrame>
      <StoreGate>
        <RootStack />
      </StoreGate>
    </AppFrame>
  );
}
