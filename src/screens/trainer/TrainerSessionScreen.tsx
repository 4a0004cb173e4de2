export function TrainerSessionScreen() {
  return null;
}
