import { Caption, Card } from '../../components/Card';
import { RadioRows } from '../../components/RadioRows';
import { Segmented } from '../../components/Segmented';
import { COVER } from '../../constants/cover';
import { MAX_COVER } from '../../engine/protection/profile';
import { useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';
import { type CoverShape, WINDOW_SHAPES } from '../../storage/documents';

interface ShapeChoiceProps {
    value: CoverShape;
    onChange: (shape: CoverShape) => void;
}

/** Whole screen, or the reading window with the surround that it last had. */
export function ShapeChoice({ value, onChange }: ShapeChoiceProps) {
    const lastWindow = useEngineState(state => state.settings.cover.windowShape);
    const options: CoverShape[] = ['whole', value === 'whole' ? lastWindow : value];
    return <Segmented label={COVER.shape} options={options} names={COVER.shapes} value={value} onChange={onChange} />;
}

/** Textured or Black. With no limit from Android there is nothing to trade: the surround is black and passes touches. */
export function SurroundChoice({ value, onChange }: ShapeChoiceProps) {
    const limited = useProtection(({ surface }) => surface.cap < MAX_COVER);
    if (value === 'whole' || !limited) {
        return null;
    }
    return (
        <>
            <Caption>{COVER.surround.label}</Caption>
            <Card>
                <RadioRows {...COVER.surround} options={WINDOW_SHAPES} value={value} onChange={onChange} />
            </Card>
        </>
    );
}
