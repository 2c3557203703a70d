import { Text } from '../../components/Text';

interface FieldErrorProps {
    message: string | null;
}

export function FieldError({ message }: FieldErrorProps) {
    return (
        message !== null && (
            <Text role="alert" accessibilityLiveRegion="polite" variant="detail" ink="alert">
                {message}
            </Text>
        )
    );
}
