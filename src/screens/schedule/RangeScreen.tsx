import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { Block, Caption, Card, Hint } from '../../components/Card';
import { Trash2 } from '../../components/icons';
import { Page } from '../../components/Page';
import { LinkRow } from '../../components/Row';
import { RANGE_EDITOR, SCHEDULE } from '../../constants/schedule';
import { endOf } from '../../engine/time/week';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';
import { DayPicker } from './DayPicker';
import { FieldError } from './FieldError';
import { TimeField } from './TimeField';
import { useRangeEditor } from './useRangeEditor';
import { withOvernight } from './words';

export function RangeScreen({ route, navigation }: ScreenProps<'Range'>) {
    const { range } = route.params;
    const { days, times, errorOf, change, timeField, save, refusal } = useRangeEditor({ route, navigation });
    const { cramped } = useLayout();
    const endInput = useRef<TextInput>(null);
    const timesCard = (
        <Card>
            <Block>
                <View style={[styles.times, !cramped && styles.beside]}>
                    <View style={!cramped && styles.fill}>
                        <TimeField {...timeField('start')} onNext={() => endInput.current?.focus()} />
                    </View>
                    <View style={!cramped && styles.fill}>
                        <TimeField {...timeField('end')} ref={endInput} />
                    </View>
                </View>
                <Hint>
                    {times ? withOvernight(SCHEDULE.length(endOf(times) - times.start), times) : RANGE_EDITOR.noTimes}
                </Hint>
            </Block>
        </Card>
    );
    return (
        <Page
            title={RANGE_EDITOR.titles[range ? 'edit' : 'add']}
            subtitle={RANGE_EDITOR.subtitle}
            onBack={navigation.goBack}
            lead={timesCard}>
            <Caption>{RANGE_EDITOR.days}</Caption>
            <DayPicker days={days} onChange={picked => change({ days: picked })} />
            <FieldError message={errorOf('days')} />
            <Button label={RANGE_EDITOR.save} onPress={save} style={styles.save} />
            <FieldError message={refusal} />
            {range && (
                <Card>
                    <LinkRow
                        danger
                        icon={Trash2}
                        title={RANGE_EDITOR.remove.action}
                        onPress={() => navigation.navigate('DeleteRange', { range })}
                    />
                </Card>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    times: { gap: SPACE.md },
    beside: { flexDirection: 'row' },
    save: { marginTop: SPACE.sm },
});
