/** A type as SQLite returns it: booleans are 0 or 1. */
export type Row<T> = {
  [Key in keyof T]: T[Key] extends boolean ? number : T[Key];
};
