export default function CheckInHistory() {
  return null;
}
