export default function SignOnPhoneScreen(): null {
  return null;
}
