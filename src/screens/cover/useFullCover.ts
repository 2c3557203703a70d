import { useEngineState } from '../../hooks/useEngine';

/** How Full cover stands. It is `starting` or `dead` while Android's switch is on and the service has not connected. */
export const useFullCover = () =>
    useEngineState(({ phone, fullCover, outcome }) => {
        if (phone.fullCover) {
            return outcome.failed.includes('fullCoverWindow') ? 'refused' : 'running';
        }
        if (phone.fullCoverEnabled) {
            return fullCover.dead ? 'dead' : 'starting';
        }
        return 'off';
    });
