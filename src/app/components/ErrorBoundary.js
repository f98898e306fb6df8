import {Component} from 'react';

/** Passes a render error to `onError` and shows `renderFallback(resetError)` instead of its children. */
export class ErrorBoundary extends Component {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    resetError = () => this.setState({hasError: false});

    render() {
        return this.state.hasError ? this.props.renderFallback(this.resetError) : this.props.children;
    }
}
