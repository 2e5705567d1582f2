import { Component } from "react";
import CrashFallback from "./CrashFallback.jsx";

/** Catches a rendering error and offers to mount its children again. React supports this only in a class. */
export default class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (this.state.hasFailed) {
            return <CrashFallback onRestart={() => this.setState({ hasFailed: false })} />;
        }
        return this.props.children;
    }
}
