/** A stored record, as the values of its form. */
export interface StoredRecord<Values> {
  periodId: string;
  values: Values;
}

/** The caller generates `id`, so saving the same input twice stores one record. */
export interface RecordInput<Values> extends StoredRecord<Values> {
  id: string;
}
