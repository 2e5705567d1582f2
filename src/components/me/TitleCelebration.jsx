export default function TitleCelebration() {
    return null;
}
