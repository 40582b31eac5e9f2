export function MatchSheetHost() {
  return null;
}
