import { StyleSheet, View } from 'react-native';
import { Block, Card } from '../../components/Card';
import { PanelTop } from '../../components/icons';
import { Row } from '../../components/Row';
import { ONBOARDING } from '../../constants/onboarding';
import { SHORTCUTS } from '../../constants/settings';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { AddShortcut } from '../settings/AddShortcut';
import { ShapePicker, type ShapePickerProps } from './ShapePicker';
import { Step } from './steps';

interface ToolsStepProps extends ShapePickerProps {
    canCover: boolean;
}

export function ToolsStep({ canCover, ...picker }: ToolsStepProps) {
    const { landscape, cramped } = useLayout();
    const split = landscape && !cramped;
    const { title, starts, waits, tile } = ONBOARDING.tools;
    return (
        <Step title={title} body={canCover ? starts : waits}>
            <View style={[styles.tools, split && styles.beside]}>
                <View style={split && styles.half}>
                    <ShapePicker {...picker} />
                </View>
                <View style={split && styles.half}>
                    <Card>
                        <Row icon={PanelTop} title={SHORTCUTS.tile.title} detail={tile} />
                        <Block>
                            <AddShortcut kind="tile" />
                        </Block>
                    </Card>
                </View>
            </View>
        </Step>
    );
}

const styles = StyleSheet.create({ tools: { gap: SPACE.md }, beside: { flexDirection: 'row' }, half: { flex: 1 } });
