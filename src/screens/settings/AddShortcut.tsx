import { useState } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SHORTCUTS } from '../../constants/settings';
import type { AddResult } from '../../engine/ports';
import { useEngine } from '../../hooks/useEngine';
import type { ShortcutProps } from './ShortcutPicture';

/** Asks Android to add the tile or the widget, and says what came of it. */
export function AddShortcut({ kind }: ShortcutProps) {
    const engine = useEngine();
    const [result, setResult] = useState<AddResult>();
    const { add, outcomes } = SHORTCUTS[kind];
    const ask = () => engine.addShortcut(kind).then(setResult, () => setResult('unsupported'));
    const there = result === 'added' || result === 'alreadyAdded';
    return (
        <>
            {result && (
                <Text role="status" accessibilityLiveRegion="polite" variant="detail" ink={there ? 'good' : 'text'}>
                    {outcomes[result]}
                </Text>
            )}
            <Button kind="soft" label={add} onPress={ask} />
        </>
    );
}
