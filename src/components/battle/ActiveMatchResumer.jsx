export default function ActiveMatchResumer() {
    return null;
}
