import { useState } from 'react';
import { Block, Card, Hint } from '../../components/Card';
import { Page } from '../../components/Page';
import { Preview } from '../../components/preview/Preview';
import { RadioRows } from '../../components/RadioRows';
import { Slider } from '../../components/Slider';
import { percent } from '../../constants/common';
import { APP_COVER } from '../../constants/cover';
import { DIM } from '../../constants/guard';
import { intensityLimit } from '../../engine/outputs/scene/preview';
import { LIGHTEST } from '../../engine/protection/profile';
import { privateCover } from '../../engine/protection/resting';
import type { State } from '../../engine/state';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { type AppCover, DEFAULTS, RANGES } from '../../storage/documents';
import { describeCover } from './AppCoverLink';
import { FullCoverNotice } from './FullCoverNotice';
import { ShapeChoice } from './ShapeChoice';

const SOURCES = ['usual', 'own'] as const;
/** A private app is never bare, so its dim stops where the quick controls' Lighter does. */
const RANGE = { ...RANGES.intensity, min: LIGHTEST };

/** An Always guard app's cover: the usual one, or its own shape and intensity. */
export function AppCoverScreen({ navigation, route }: ScreenProps<'AppCover'>) {
    const { packageName, label } = route.params;
    const { cover } = useEngine();
    const own = useEngineState(state => state.settings.appRules.covers[packageName]);
    const usual = useEngineState(state => privateCover(state, undefined).profile);
    const usualWords = useEngineState(state => describeCover(state, undefined));
    const limit = useEngineState(intensityLimit);
    const [dragged, setDragged] = useState<AppCover>();
    const shown = dragged ?? own;

    function save(next: AppCover | null) {
        cover.setAppCover(packageName, next);
        setDragged(undefined);
    }

    function previewed({ settings }: State) {
        const appRules = { ...settings.appRules, covers: shown ? { [packageName]: shown } : {} };
        return privateCover({ settings: { ...settings, appRules } }, packageName).profile;
    }

    const likeUsual = { shape: usual.shape, intensity: usual.dim < RANGE.min ? DEFAULTS.dim.intensity : usual.dim };
    return (
        <Page
            title={label}
            subtitle={APP_COVER.subtitle}
            onBack={navigation.goBack}
            lead={<Preview profile={previewed} tall />}>
            <Card>
                <RadioRows
                    label={APP_COVER.label(label)}
                    options={SOURCES}
                    names={APP_COVER.sources}
                    details={{ usual: usualWords, own: APP_COVER.ownDetail }}
                    value={own ? 'own' : 'usual'}
                    onChange={source => save(source === 'own' ? (own ?? likeUsual) : null)}
                />
                {shown && (
                    <Block>
                        <ShapeChoice value={shown.shape} onChange={shape => save({ ...shown, shape })} />
                    </Block>
                )}
                {shown && (
                    <Block>
                        <Slider
                            label={DIM.intensity}
                            range={RANGE}
                            value={shown.intensity}
                            format={percent}
                            limit={limit}
                            onSlide={intensity => setDragged({ ...shown, intensity })}
                            onCommit={intensity => save({ ...shown, intensity })}
                        />
                        <Hint>{APP_COVER.quickControls}</Hint>
                    </Block>
                )}
            </Card>
            <FullCoverNotice />
        </Page>
    );
}
