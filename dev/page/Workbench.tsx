import { useLayoutEffect } from 'react';
import { PACKAGES } from '../phone';
import { usePhone } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { Guide } from './Guide';
import { Handset } from './Handset';
import { Panel } from './Panel';
import { Readout } from './Readout';

export function Workbench() {
    const dark = usePhone(state => state.dark);
    useLayoutEffect(() => {
        document.documentElement.dataset.theme = dark ? 'dark' : 'light';
    }, [dark]);
    return (
        <main className="workbench">
            <header className="brand">
                <AppIcon packageName={PACKAGES.sidelong} size={44} />
                <div>
                    <h1>Sidelong</h1>
                    <p>The real app on a simulated phone</p>
                </div>
            </header>
            <Guide />
            <Handset />
            <Panel />
            <Readout />
        </main>
    );
}
