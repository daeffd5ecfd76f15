import type { SheetSummary } from './sheet';

/** The version of each sheet that the student last looked at, by id. */
export type SeenVersions = Record<string, number>;

export type SheetNews = { kind: 'arrived' | 'corrected'; sheet: SheetSummary } | { kind: 'withdrawn' };

export function versionsOf(sheets: readonly SheetSummary[]): SeenVersions {
  return Object.fromEntries(sheets.map(({ id, version }) => [id, version]));
}

export function sheetNews(sheets: readonly SheetSummary[], seen: SeenVersions): SheetNews | null {
  const sheet = sheets.find(({ id, version }) => version > (seen[id] ?? 0));
  if (sheet) return { kind: sheet.id in seen ? 'corrected' : 'arrived', sheet };
  return Object.keys(seen).length > sheets.length ? { kind: 'withdrawn' } : null;
}
