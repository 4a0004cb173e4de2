export function TrainerScreen() {
  return null;
}
