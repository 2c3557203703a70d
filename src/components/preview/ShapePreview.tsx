import { guardProfile } from '../../engine/protection/resting';
import type { CoverShape } from '../../storage/documents';
import { Effect } from './Effect';
import { aroundMessages, chatHeight, SampleChat } from './SampleChat';
import { Stage } from './Stage';

interface ShapePreviewProps {
    shape: CoverShape;
    lines?: number;
}

/** A small picture of the user's guard in this shape. It takes no touches, so it can lie inside a choice. */
export function ShapePreview({ shape, lines = 3 }: ShapePreviewProps) {
    return (
        <Stage aria-hidden style={{ height: chatHeight(lines) }}>
            <SampleChat lines={lines} />
            <Effect profile={state => guardProfile(state, shape)} band={aroundMessages(Math.floor(lines / 2), 1)} />
        </Stage>
    );
}
