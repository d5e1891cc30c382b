export function LinkEmailScreen() {
  return null;
}
