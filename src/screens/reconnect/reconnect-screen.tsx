export function ReconnectScreen() {
  return null;
}
