import type { PanicFace } from '../../../src/engine/outputs/scene/types';
import { phone } from '../../simulator';
import { X } from '../../ui/icons';
import { forwardTouches } from './touches';

export function PanicWindow({ crash, hint, releaseLabel }: PanicFace) {
    return (
        <div className="layer panic" data-testid="panic" {...forwardTouches(phone.touchPanic)}>
            {crash && (
                <div
                    className="crash"
                    role="alertdialog"
                    aria-label={crash.title}
                    style={{ background: crash.cardColor, color: crash.textColor }}>
                    <p>{crash.title}</p>
                    <button>
                        <X size={20} />
                        {crash.close}
                    </button>
                </div>
            )}
            {hint && <p className="hint">{hint}</p>}
            <button className="reader-only" onClick={phone.releasePanicByReader}>
                {releaseLabel}
            </button>
        </div>
    );
}
