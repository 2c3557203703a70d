import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { APP_LIST } from '../../constants/common';
import { FONTS, RADIUS, TARGET, themed, TYPE, usePalette } from '../../theme';
import { IconButton } from '../Button';
import { CARD_PADDING } from '../Card';
import { Icon } from '../Icon';
import { Search, X } from '../icons';

interface SearchFieldProps {
    placeholder: string;
    value: string;
    onChange: (value: string) => void;
    onFocus: () => void;
}

export function SearchField({ placeholder, value, onChange, onFocus }: SearchFieldProps) {
    const styles = useStyles();
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.field, focused && styles.focused]}>
            <Icon glyph={Search} />
            <TextInput
                role="searchbox"
                aria-label={APP_LIST.search}
                placeholder={placeholder}
                placeholderTextColor={palette.quiet}
                cursorColor={palette.brand}
                value={value}
                onChangeText={onChange}
                onFocus={() => {
                    setFocused(true);
                    onFocus();
                }}
                onBlur={() => setFocused(false)}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                disableFullscreenUI
                enterKeyHint="search"
                maxFontSizeMultiplier={1.7}
                style={styles.input}
            />
            {value !== '' && <IconButton icon={X} label={APP_LIST.clear} onPress={() => onChange('')} />}
        </View>
    );
}

const useStyles = themed(palette => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: CARD_PADDING,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    focused: { borderColor: palette.brand },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TARGET,
        paddingHorizontal: 10,
        outlineStyle: 'solid',
        outlineWidth: 0,
        fontFamily: FONTS.regular,
        fontSize: TYPE.body.fontSize,
        color: palette.text,
    },
}));
