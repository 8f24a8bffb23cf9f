/** Compares primitive fields only. */
export function hasChangedFields<Row extends object>(current: Row, changes: Partial<Row>): boolean {
  return Object.entries(changes).some(([key, value]) => current[key as keyof Row] !== value);
}
