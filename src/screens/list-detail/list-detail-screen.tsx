export function ListDetailScreen() {
  return null;
}
