export default function LabsSegment() {
  return null;
}
