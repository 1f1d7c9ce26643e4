export function LiveGameBar() {
  return null;
}
