import { StyleSheet, View } from 'react-native';
import { Block, Card } from '../../components/Card';
import { PanelTop } from '../../components/icons';
import { Row } from '../../components/Row';
import { ONBOARDING } from '../../constants/onboarding';
import { SHORTCUTS } from '../../constants/settings';
import { useLayout } from '../../hooks/useLayout';
import { AddShortcut } from '../settings/AddShortcut';
import { ShapePicker, type ShapePickerProps } from './ShapePicker';
import { Step } from './steps';

interface ToolsStepProps extends ShapePickerProps {
    canCover: boolean;
}

export function ToolsStep({ canCover, ...pick }: ToolsStepProps) {
    const { landscape, cramped } = useLayout();
    const split = landscape && !cramped;
    const { title, starts, waits, tile } = ONBOARDING.tools;
    const picker = (
        <View style={split && styles.half}>
            <ShapePicker {...pick} />
        </View>
    );
    const addTile = <AddShortcut kind="tile" />;
    return (
        <Step picture={split && picker} title={title} body={canCover ? starts : waits}>
            {!split && picker}
            {split ? (
                addTile
            ) : (
                <Card>
                    <Row icon={PanelTop} title={SHORTCUTS.tile.title} detail={tile} />
                    <Block>{addTile}</Block>
                </Card>
            )}
        </Step>
    );
}

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: 'flex-start' } });
