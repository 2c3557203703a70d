import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Dialog } from './Dialog';
import { RadioRows, type RadioRowsProps } from './RadioRows';

interface ChoiceDialogProps<Option extends string> extends RadioRowsProps<Option>, PropsWithChildren {
    /** The caller closes it, because a choice can be refused. */
    staysOpen?: boolean;
}

/** Picks one option, and closes. */
export function ChoiceDialog<Option extends string>(props: ChoiceDialogProps<Option>) {
    const { staysOpen, onChange, children, ...choice } = props;
    const navigation = useNavigation();
    function choose(option: Option) {
        if (!staysOpen) {
            navigation.goBack();
        }
        onChange(option);
    }
    return (
        <Dialog title={choice.label}>
            {children}
            <RadioRows {...choice} onChange={choose} />
        </Dialog>
    );
}
