import type { Ports } from '../engine/ports';
import { createClock } from './clock';
import { apps, gate } from './notifications';
import { fullCover, overlay } from './overlay';
import { phone } from './phone';
import { secrets } from './secrets';
import { createSensorSource } from './sensors';
import { createGuardService } from './service';
import { createSettingsStore } from './settings';
import { shortcuts } from './shortcuts';

/** The real phone. Call it once: it registers the foreground service's task. */
export function createPorts(): Ports {
    const clock = createClock();
    return {
        apps,
        clock,
        fullCover,
        gate,
        overlay,
        phone,
        secrets,
        sensors: createSensorSource(),
        service: createGuardService(clock),
        settings: createSettingsStore(),
        shortcuts,
    };
}
