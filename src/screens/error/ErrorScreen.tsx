import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { CircleAlert } from '../../components/icons';
import { Column } from '../../components/Page';
import { COMMON, SCREEN_ERROR } from '../../constants/common';

interface ErrorScreenProps {
    onRetry: () => void;
}

/** It can stand in for the lock screen, so it shows nothing of the settings. */
export function ErrorScreen({ onRetry }: ErrorScreenProps) {
    return (
        <Frame>
            <Column style={styles.centred}>
                <EmptyState icon={CircleAlert} {...SCREEN_ERROR} action={{ label: COMMON.retry, onPress: onRetry }} />
            </Column>
        </Frame>
    );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
