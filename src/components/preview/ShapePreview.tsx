import { guardProfile } from '../../engine/protection/resting';
import type { CoverShape } from '../../storage/documents';
import { Effect } from './Effect';
import { chatHeight, SampleChat } from './SampleChat';
import { Stage } from './Stage';

const LINES = 3;

interface ShapePreviewProps {
    shape: CoverShape;
}

/** A small picture of the user's guard in this shape. It takes no touches, so it can lie inside a choice. */
export function ShapePreview({ shape }: ShapePreviewProps) {
    return (
        <Stage aria-hidden style={{ height: chatHeight(LINES) }}>
            <SampleChat lines={LINES} />
            <Effect profile={state => guardProfile(state, shape)} />
        </Stage>
    );
}
