export default function ActivitySegment() {
  return null;
}
