export default function PushRegistration() {
    return null;
}
