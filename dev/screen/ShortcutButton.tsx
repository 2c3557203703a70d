import type { ShortcutFace } from '../../src/engine/ports';
import { phone } from '../simulator';
import { type Icon, Plus, ShieldCheck, ShieldOff } from '../ui/icons';

interface TileProps {
    icon: Icon;
    label: string;
    detail: string;
    active?: boolean;
    testId?: string;
    onPress(): void;
}

export function Tile({ icon: Glyph, label, detail, active, testId, onPress }: TileProps) {
    return (
        <button className="tile" aria-pressed={active} data-testid={testId} onClick={onPress}>
            <Glyph size={20} />
            <span>
                <b>{label}</b> <small>{detail}</small>
            </span>
        </button>
    );
}

interface ShortcutButtonProps {
    kind: 'tile' | 'widget';
    added: boolean;
    /** Null until the app has drawn it. */
    face: ShortcutFace | null;
    onPress(): void;
}

/** Sidelong's tile or widget or, until it is added, the empty place for it. */
export function ShortcutButton({ kind, added, face, onPress }: ShortcutButtonProps) {
    if (!added) {
        return <Tile icon={Plus} label={`Add ${kind}`} detail="Sidelong" onPress={() => phone.addShortcut(kind)} />;
    }
    const { active = false, label = 'Sidelong', detail = 'Off' } = face ?? {};
    const icon = active ? ShieldCheck : ShieldOff;
    return <Tile icon={icon} label={label} detail={detail} active={active} testId={kind} onPress={onPress} />;
}
