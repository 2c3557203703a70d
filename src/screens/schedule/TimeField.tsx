import { type Ref, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { RANGE_EDITOR } from '../../constants/schedule';
import { useShown } from '../../context/shown';
import { HALVES, parseTime, type TypedTime, typedTime } from '../../engine/time/typedTime';
import { DAY_MINUTES } from '../../storage/documents';
import { FONTS, RADIUS, SPACE, themed, usePalette } from '../../theme';
import { FieldError } from './FieldError';
import { use24Hour } from './use24Hour';

interface TimeFieldProps {
    label: string;
    value: TypedTime;
    error: string | null;
    onChange: (value: TypedTime) => void;
    onLeave: (value: TypedTime) => void;
    /** Makes the keyboard's Enter lead on, where it would otherwise close the keyboard. */
    onNext?: () => void;
    ref?: Ref<TextInput>;
}

/** Leaving it writes out the time as it was understood. What is no time stays as it was typed. */
export function TimeField({ label, value, error, onChange, onLeave, onNext, ref }: TimeFieldProps) {
    const styles = useStyles();
    const uses24Hour = use24Hour();
    const [focused, setFocused] = useState(false);
    const minutes = parseTime(value);

    function leave() {
        setFocused(false);
        onLeave(minutes === null ? value : typedTime(minutes, uses24Hour));
    }

    /** "17" would overrule the choice, so it becomes "5:00" first. */
    const setHalf = (half: TypedTime['half']) =>
        onChange({ ...(minutes === null ? value : typedTime(minutes % DAY_MINUTES, false)), half });

    return (
        <View style={styles.field}>
            <Text aria-hidden variant="label" ink="quiet">
                {label}
            </Text>
            <TextInput
                ref={ref}
                aria-label={label}
                value={value.text}
                onChangeText={text => onChange({ ...value, text })}
                onFocus={() => setFocused(true)}
                onBlur={leave}
                onSubmitEditing={onNext}
                submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
                enterKeyHint={onNext ? 'next' : 'done'}
                inputMode="decimal"
                selectTextOnFocus
                autoComplete="off"
                autoCorrect={false}
                disableFullscreenUI
                tabIndex={useShown() ? 0 : -1}
                cursorColor={usePalette().brand}
                maxFontSizeMultiplier={1.2}
                style={[styles.input, focused && styles.focused, error !== null && styles.wrong]}
            />
            {value.half && (
                <Segmented
                    brief
                    label={RANGE_EDITOR.half(label)}
                    options={HALVES}
                    names={RANGE_EDITOR.halves}
                    value={value.half}
                    onChange={setHalf}
                />
            )}
            <FieldError message={error} />
        </View>
    );
}

const useStyles = themed(palette => ({
    field: { gap: SPACE.sm },
    input: {
        minHeight: 64,
        paddingHorizontal: SPACE.xs,
        borderWidth: 2,
        borderRadius: RADIUS.control + 2,
        borderColor: palette.line,
        outlineStyle: 'solid',
        outlineWidth: 0,
        backgroundColor: palette.page,
        fontFamily: FONTS.bold,
        fontSize: 28,
        fontVariant: ['tabular-nums'],
        textAlign: 'center',
        color: palette.text,
    },
    focused: { borderColor: palette.brand },
    wrong: { borderColor: palette.alert },
}));
