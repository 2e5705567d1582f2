export default function ScoreQueueProvider({ children }) {
    return children;
}
