import { Component, type PropsWithChildren } from 'react';
import { ScreenErrorContext } from '../../context/screenError';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
    onError: (error: unknown) => void;
}

/** An uncaught error would end the process, and the cover with it. Trying again mounts the screens afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
    state = { failed: false };

    static getDerivedStateFromError = () => ({ failed: true });

    componentDidCatch(error: unknown) {
        this.props.onError(error);
    }

    fail = (error: unknown) => {
        this.props.onError(error);
        this.setState({ failed: true });
    };

    render() {
        return this.state.failed ? (
            <ErrorScreen onRetry={() => this.setState({ failed: false })} />
        ) : (
            <ScreenErrorContext value={this.fail}>{this.props.children}</ScreenErrorContext>
        );
    }
}
