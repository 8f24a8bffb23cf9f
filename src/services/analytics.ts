export type AnalyticsEventName =
  | "app_opened"
  | "app_crashed"
  | "screen_crashed"
  | "ward_saved"
  | "period_saved"
  | "period_reconciled"
  | "period_closed"
  | "period_reopened"
  | "reminder_saved"
  | "visit_saved"
  | "decision_saved"
  | "condition_saved"
  | "transaction_saved"
  | "record_deleted"
  | "pdf_generated"
  | "csv_exported"
  | "bank_file_compared"
  | "backup_created";

export interface AnalyticsEvent {
  name: AnalyticsEventName;
  count: number;
}

/** Neither method rejects. */
export interface Analytics {
  track(name: AnalyticsEventName, count: number): Promise<void>;
  flush(): Promise<void>;
}

export interface AnalyticsSender {
  /** Rejects unless the endpoint accepts `events` within the timeout. */
  send(events: AnalyticsEvent[]): Promise<void>;
}
