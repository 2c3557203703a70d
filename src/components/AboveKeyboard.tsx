import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/** The app draws edge to edge, so Android leaves it to make room for the keyboard itself. */
export function AboveKeyboard(props: Pick<ViewProps, 'children' | 'onLayout'>) {
    return <KeyboardAvoidingView {...props} testID="keyboard-avoiding" behavior="padding" style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
