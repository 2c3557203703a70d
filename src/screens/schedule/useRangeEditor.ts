import equal from 'fast-deep-equal';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { NEW_RANGE, RANGE_EDITOR } from '../../constants/schedule';
import type { RangeRefusal } from '../../engine/inputs/schedule';
import { draftOf, type RangeDraft, readDraft } from '../../engine/time/rangeDraft';
import type { TypedTime } from '../../engine/time/typedTime';
import { useEngine } from '../../hooks/useEngine';
import { useInsteadOfBack } from '../../hooks/useInsteadOfBack';
import type { ScreenProps } from '../../navigation/routes';
import { use24Hour } from './use24Hour';

type Field = keyof RangeDraft;

/** The draft lives in the route, which outlasts a relock. */
export function useRangeEditor({ route, navigation }: ScreenProps<'Range'>) {
    const { schedule } = useEngine();
    const { range: old } = route.params;
    const untouched = draftOf(old ?? NEW_RANGE, use24Hour());
    const { days = untouched.days, start = untouched.start, end = untouched.end } = route.params;
    const draft = { days, start, end };
    const { faults, times, range } = readDraft(draft);
    /** Half a time is no mistake yet. */
    const [typingIn, setTypingIn] = useState<Field | null>(null);
    const [refusal, setRefusal] = useState<RangeRefusal | null>(null);

    useInsteadOfBack(!equal(range, readDraft(untouched).range), () => navigation.navigate('DiscardRange'));

    function errorOf(field: Field) {
        const fault = faults[field];
        const early = typingIn === field || (typingIn !== null && fault === 'noLength');
        return fault && !early ? RANGE_EDITOR.faults[fault] : null;
    }

    function change(fields: Partial<RangeDraft>) {
        setRefusal(null);
        navigation.setParams(fields);
    }

    function save() {
        Keyboard.dismiss();
        setTypingIn(null);
        const refused = range ? schedule.save({ enabled: old?.enabled ?? true, ...range }, old) : 'invalid';
        setRefusal(refused);
        if (!refused) {
            navigation.popTo('Schedule');
        }
    }

    const timeField = (field: 'start' | 'end') => ({
        label: RANGE_EDITOR[field],
        value: draft[field],
        error: errorOf(field),
        onChange(value: TypedTime) {
            setTypingIn(value.half === draft[field].half ? field : null);
            change({ [field]: value });
        },
        onLeave(value: TypedTime) {
            setTypingIn(null);
            // A field also loses the focus as the editor closes.
            if (navigation.isFocused()) {
                navigation.setParams({ [field]: value });
            }
        },
    });

    return { days, times, errorOf, change, timeField, save, refusal: refusal && RANGE_EDITOR.refusals[refusal] };
}
