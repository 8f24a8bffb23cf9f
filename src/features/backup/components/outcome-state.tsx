import type { ComponentProps } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useAnnouncement } from "@/components/ui/use-announcement";

/** An EmptyState that a screen reader announces when it appears. */
export function OutcomeState(props: ComponentProps<typeof EmptyState>) {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <EmptyState {...props} />;
}
