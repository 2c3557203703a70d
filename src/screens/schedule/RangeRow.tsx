import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ChevronRight } from '../../components/icons';
import { Row } from '../../components/Row';
import { SwitchTrack } from '../../components/SwitchTrack';
import { Touchable } from '../../components/Touchable';
import { dayNames, SCHEDULE } from '../../constants/schedule';
import { useEngine } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import type { TimeRange } from '../../storage/documents';
import { SPACE, themed } from '../../theme';
import { use24Hour } from './use24Hour';
import { rangeWords, spanWords, withOvernight } from './words';

interface RangeRowProps {
    range: TimeRange;
}

/** Two controls: the words open the editor, and the switch stands apart. */
export function RangeRow({ range }: RangeRowProps) {
    const styles = useStyles();
    const { schedule } = useEngine();
    const { navigate } = useStack();
    const uses24Hour = use24Hour();
    const name = rangeWords(range, uses24Hour);
    return (
        <View style={styles.row}>
            <Touchable
                role="button"
                label={SCHEDULE.edit(name)}
                onPress={() => navigate('Range', { range })}
                style={styles.words}>
                <Row title={spanWords(range, uses24Hour)} detail={withOvernight(dayNames(range.days), range)}>
                    <Icon glyph={ChevronRight} />
                </Row>
            </Touchable>
            <View style={styles.rule} />
            <Touchable
                role="switch"
                label={name}
                aria-checked={range.enabled}
                onPress={() => schedule.save({ ...range, enabled: !range.enabled }, range)}>
                <SwitchTrack on={range.enabled} />
            </Touchable>
        </View>
    );
}

const useStyles = themed(palette => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1 },
    rule: { width: 1, height: 28, marginLeft: SPACE.sm, marginRight: SPACE.md, backgroundColor: palette.line },
}));
