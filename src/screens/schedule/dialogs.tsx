import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { RANGE_EDITOR } from '../../constants/schedule';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { use24Hour } from './use24Hour';
import { rangeWords } from './words';

export function DeleteRangeDialog({ route, navigation }: ScreenProps<'DeleteRange'>) {
    const { range } = route.params;
    const { schedule } = useEngine();
    const { title, confirm } = RANGE_EDITOR.remove;
    function remove() {
        schedule.remove(range);
        navigation.popTo('Schedule');
    }
    return (
        <Dialog title={title} confirm={{ kind: 'danger', label: confirm, onPress: remove }}>
            <Text>{rangeWords(range, use24Hour())}</Text>
        </Dialog>
    );
}

export function DiscardRangeDialog({ navigation }: ScreenProps<'DiscardRange'>) {
    const { title, body, cancel, confirm } = RANGE_EDITOR.discard;
    return (
        <Dialog
            title={title}
            cancelLabel={cancel}
            confirm={{ kind: 'danger', label: confirm, onPress: () => navigation.popTo('Schedule') }}>
            <Text>{body}</Text>
        </Dialog>
    );
}
