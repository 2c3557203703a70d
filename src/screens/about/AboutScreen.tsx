import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { Caption, Card } from '../../components/Card';
import { Eye, ScrollText, WifiOff } from '../../components/icons';
import { Mark } from '../../components/Mark';
import { Page } from '../../components/Page';
import { LinkRow, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ABOUT } from '../../constants/settings';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
    return (
        <Page title={ABOUT.title} subtitle={ABOUT.version(version)} onBack={navigation.goBack}>
            <Card>
                <View style={styles.brand}>
                    <Mark size={64} />
                    <Text variant="strong" centred>
                        {ABOUT.tagline}
                    </Text>
                </View>
                <Row icon={Eye} {...ABOUT.software} />
                <Row icon={WifiOff} {...ABOUT.privacy} />
                <LinkRow
                    icon={ScrollText}
                    title={ABOUT.licences.title}
                    onPress={() => navigation.navigate('Licences')}
                />
            </Card>
            <Caption>{ABOUT.limitsCaption}</Caption>
            <Card>
                {ABOUT.limits.map(limit => (
                    <Row key={limit.title} {...limit} />
                ))}
            </Card>
        </Page>
    );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: SPACE.md, paddingVertical: 20 } });
