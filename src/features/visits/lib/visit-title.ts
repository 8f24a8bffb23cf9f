import type { Visit } from "@/lib/db/schema";
import { joinDetails } from "@/lib/text";

const CALL_TITLES = { phone: "Phone call", video: "Video call" };

/** "Riverside Park", "Phone call", "Video call · Maple Court" */
export function formatVisitTitle({
  contactMethod,
  location,
}: Pick<Visit, "contactMethod" | "location">): string {
  if (contactMethod === "inPerson") return location ?? "In-person visit";
  return joinDetails([CALL_TITLES[contactMethod], location]);
}
