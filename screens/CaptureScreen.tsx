export default function CaptureScreen(): null {
  return null;
}
