export function ListEditorScreen() {
  return null;
}
