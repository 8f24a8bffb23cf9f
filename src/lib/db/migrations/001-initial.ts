export const INITIAL_MIGRATION = `
CREATE TABLE wards (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  date_of_birth TEXT,
  case_number TEXT,
  court_name TEXT,
  guardian_name TEXT NOT NULL,
  guardian_role TEXT NOT NULL CHECK (guardian_role IN ('guardian', 'conservator', 'both')),
  disclaimer_accepted_at TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
-- The indexed expression is equal for all rows, so the table holds at most one.
CREATE UNIQUE INDEX wards_single_row ON wards (id IS NOT NULL);

CREATE TABLE periods (
  id TEXT PRIMARY KEY,
  start_date TEXT NOT NULL UNIQUE,
  end_date TEXT NOT NULL CHECK (end_date > start_date),
  due_date TEXT NOT NULL CHECK (due_date >= end_date),
  beginning_balance_cents INTEGER NOT NULL,
  statement_balance_cents INTEGER,
  statement_date TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'reconciled', 'closed')),
  reminder_days_before INTEGER CHECK (reminder_days_before BETWEEN 1 AND 60),
  reminder_time TEXT,
  reminder_notification_id TEXT,
  closed_at TEXT CHECK ((closed_at IS NOT NULL) = (status = 'closed')),
  summary_and_plans TEXT,
  revision INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimer_accepted_at TEXT,
  analytics_enabled INTEGER NOT NULL DEFAULT 1,
  currency TEXT NOT NULL DEFAULT 'USD',
  selected_period_id TEXT REFERENCES periods (id) ON DELETE SET NULL,
  app_lock_enabled INTEGER NOT NULL DEFAULT 0,
  records_revision INTEGER NOT NULL DEFAULT 0,
  last_backup_at TEXT,
  last_backup_revision INTEGER,
  backup_notice_dismissed_at TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE visits (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  period_id TEXT NOT NULL REFERENCES periods (id),
  date TEXT NOT NULL,
  time TEXT NOT NULL,
  contact_method TEXT NOT NULL CHECK (contact_method IN ('inPerson', 'phone', 'video')),
  duration_minutes INTEGER CHECK (duration_minutes > 0),
  location TEXT,
  notes TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX visits_by_date ON visits (period_id, date, time);

CREATE TABLE decisions (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  period_id TEXT NOT NULL REFERENCES periods (id),
  date TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('medical', 'residential', 'financial', 'legal')),
  summary TEXT NOT NULL,
  rationale TEXT NOT NULL,
  consulted TEXT,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX decisions_by_date ON decisions (period_id, date);
CREATE INDEX decisions_by_category ON decisions (period_id, category, date);

CREATE TABLE condition_entries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  period_id TEXT NOT NULL REFERENCES periods (id),
  date TEXT NOT NULL,
  area TEXT NOT NULL
    CHECK (area IN ('physical', 'cognitive', 'emotional', 'social', 'living', 'other')),
  status TEXT NOT NULL CHECK (status IN ('improved', 'stable', 'declined', 'newConcern')),
  description TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX condition_entries_by_area ON condition_entries (period_id, area, date);

CREATE TABLE transactions (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  period_id TEXT NOT NULL REFERENCES periods (id),
  type TEXT NOT NULL CHECK (type IN ('receipt', 'disbursement')),
  date TEXT NOT NULL,
  amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 1 AND 9999999999),
  party TEXT NOT NULL,
  category TEXT NOT NULL,
  description TEXT,
  reference TEXT,
  updated_at TEXT NOT NULL
) STRICT;
-- Includes amount_cents so that totals are summed from the index alone.
CREATE INDEX transactions_by_date ON transactions (period_id, type, date, sequence, amount_cents);
CREATE INDEX transactions_by_party ON transactions (type, party, date);

CREATE TABLE custom_categories (
  type TEXT NOT NULL CHECK (type IN ('receipt', 'disbursement')),
  name TEXT NOT NULL,
  PRIMARY KEY (type, name)
) STRICT;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  owner_type TEXT NOT NULL CHECK (owner_type IN ('visit', 'voucher')),
  owner_id TEXT NOT NULL,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 9),
  file_name TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  taken_at TEXT NOT NULL,
  UNIQUE (owner_id, position)
) STRICT;

CREATE TABLE statement_accounts (
  period_id TEXT NOT NULL REFERENCES periods (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  balance_cents INTEGER NOT NULL,
  PRIMARY KEY (period_id, position)
) STRICT;

CREATE TABLE uncleared_entries (
  period_id TEXT NOT NULL REFERENCES periods (id) ON DELETE CASCADE,
  transaction_id TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
  PRIMARY KEY (period_id, transaction_id)
) STRICT;
CREATE INDEX uncleared_entries_by_transaction ON uncleared_entries (transaction_id);

CREATE TABLE comparison_dismissals (
  period_id TEXT NOT NULL REFERENCES periods (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  PRIMARY KEY (period_id, key)
) STRICT;

CREATE TABLE reports (
  period_id TEXT PRIMARY KEY REFERENCES periods (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  source_key TEXT NOT NULL,
  file_paths TEXT NOT NULL
) STRICT;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  period_id TEXT REFERENCES periods (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  href TEXT NOT NULL,
  form_values TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE analytics_events (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  count INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
`;
