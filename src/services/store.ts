import type { Database } from "@/lib/db/database";

import type { Analytics } from "./analytics";
import type { Services } from "./services";

/** The open record set and the device services: the first argument of every repository function. */
export interface Store extends Services {
  analytics: Analytics;
  database: Database;
  /** The FileStore directory that holds the database, the photos and the PDFs. */
  recordSetDirectory: string;
}

export function getTimestamp({ clock }: Pick<Services, "clock">): string {
  return clock.now().toISOString();
}
