import { SceneView } from '../../src/components/SceneView';
import type { Band, Host } from '../../src/engine/outputs/scene/types';
import { displaySize, touchFate, visibleScene } from '../phone/rules';
import { phone, usePhone } from '../simulator';
import { EdgeTabWindow, HandleWindow, PanelWindow, WayOutWindow } from './overlay/controls';
import { PanicWindow } from './overlay/PanicWindow';
import { forwardTouches } from './overlay/touches';

/** They only take the touches. The Scene beneath has painted them. */
function SurroundWindows({ top, height }: Band) {
    const sides = { above: { top: 0, height: top }, below: { top: top + height, bottom: 0 } };
    return Object.entries(sides).map(([side, place]) => (
        <div
            key={side}
            className="surround"
            data-testid="surround"
            style={place}
            {...forwardTouches(phone.touchSurround)}
        />
    ));
}

interface OverlayWindowProps {
    host: Host;
}

/** Stands in for the native windows on one host, from the bottom up. */
export function OverlayWindow({ host }: OverlayWindowProps) {
    const scene = usePhone(state => (state.scene?.host === host ? visibleScene(state) : null));
    const touches = usePhone(touchFate);
    const size = usePhone(displaySize);
    return (
        scene && (
            <div
                className="layer overlay"
                data-testid="overlay"
                data-host={host}
                data-touches={touches}
                data-backlight={scene.backlight}>
                <SceneView scene={scene} {...size} />
                {scene.band?.takesTouches && <SurroundWindows {...scene.band} />}
                {scene.handle && <HandleWindow {...scene.handle} />}
                {scene.edgeTab && <EdgeTabWindow {...scene.edgeTab} />}
                {scene.wayOut && <WayOutWindow {...scene.wayOut} />}
                {scene.panel && <PanelWindow {...scene.panel} />}
                {scene.panic && <PanicWindow {...scene.panic} />}
            </div>
        )
    );
}
