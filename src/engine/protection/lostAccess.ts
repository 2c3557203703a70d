import { stopMessage, TOASTS } from '../../constants/shell';
import type { Context } from '../context';
import { hasPrivateApps } from '../inputs/appRules';
import { fullCoverExpected } from '../inputs/fullCover';
import { featuresInUse } from './obstacles';

/** Tells the user when Android takes access away. Losing the overlay permission is all that switches the guard off unasked. */
export function followLostAccess({ get, watch, storage, ports }: Context) {
    function onOverlayLost() {
        const features = featuresInUse(get());
        const { guardEnabled, layer } = get().settings.guard;
        if (features.length > 0) {
            ports.phone.toast(stopMessage(features, 'permission'));
        }
        if (guardEnabled || layer) {
            const beforeStop = { guardEnabled, layer };
            storage.save('guard', { guardEnabled: false, layer: null, stopReason: 'permission', beforeStop });
        }
    }

    watch(
        ({ phone }) => phone.canOverlay,
        granted => granted || onOverlayLost(),
    );
    // It can also have gone while the process was dead.
    watch(
        ({ launch, phone, settings: { guard } }) =>
            launch.ready && !phone.canOverlay && (guard.guardEnabled || guard.layer !== null),
        stranded => stranded && onOverlayLost(),
    );
    watch(
        fullCoverExpected,
        expected =>
            !expected && hasPrivateApps(get()) && !get().panic.current && ports.phone.toast(TOASTS.fullCoverDropped),
    );
}
