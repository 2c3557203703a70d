.workbench {
    display: grid;
    grid-template:
        'brand stage panel' auto 'guide stage panel' auto 'readout stage panel' 1fr / 300px minmax(0, 1fr)
        380px;
    gap: 20px 28px;
    max-width: 1720px;
    min-height: 100dvh;
    margin: auto;
    padding: 20px 28px;
    overflow: clip;
}

.brand {
    display: flex;
    grid-area: brand;
    align-items: center;
    gap: 12px;

    h1 {
        font:
            24px/1.15 Inter-Bold,
            system-ui,
            sans-serif;
        letter-spacing: -0.02em;
    }

    p {
        color: var(--quiet);
        font-size: 13px;
    }
}

.guide {
    grid-area: guide;

    ol {
        padding: 6px;
    }

    li {
        display: flex;
        gap: 10px;
        padding: 8px;
        border-radius: 10px;
        color: var(--quiet);
        line-height: 22px;
    }

    i {
        display: grid;
        flex: none;
        place-items: center;
        width: 22px;
        height: 22px;
        border-radius: 50%;
        background: var(--raised);
        font: 12px var(--strong);
    }

    [data-done='true'] i {
        background: color-mix(in srgb, var(--good) 16%, transparent);
        color: var(--good);
    }

    [aria-current='step'] {
        background: color-mix(in srgb, var(--brand) 10%, transparent);
        color: var(--text);
        font-family: var(--strong);
    }

    [aria-current='step'] i {
        background: var(--brand);
        color: var(--on-brand);
    }
}

.readout {
    grid-area: readout;

    dl {
        padding: 8px 14px;
    }

    dl div {
        display: flex;
        justify-content: space-between;
        padding: 4px 0;
        font-size: 13px;
    }

    dt {
        color: var(--quiet);
    }

    dd {
        font-family: var(--strong);
    }
}

.stage {
    position: sticky;
    top: 20px;
    grid-area: stage;
    height: calc(100dvh - 40px);
    background: radial-gradient(closest-side, var(--glow), transparent);
    perspective: 1800px;
}

.handset {
    position: absolute;
    border-radius: 38px;
    outline: 2px solid transparent;
    background: #050608;
    box-shadow:
        inset 0 0 0 1.5px #4b525e,
        inset 0 0 0 3px #1b1e23,
        0 24px 48px -16px #0d0f1266;
    transition: transform 0.2s ease-out;

    /* Hides the bright fringe that a covered app leaves at the screen's rounded corners. */
    &::after {
        content: '';
        position: absolute;
        inset: 8px;
        border: 2px solid #050608;
        border-radius: 32px;
        pointer-events: none;
    }

    &[data-moving='shake'] {
        animation: shake 0.222s ease-in-out infinite;
    }
}

@keyframes shake {
    25% {
        rotate: -1.5deg;
        translate: -14px;
    }
    75% {
        rotate: 1.5deg;
        translate: 14px;
    }
}

.power {
    position: absolute;
    top: 22%;
    left: 100%;
    width: 14px;
    height: 60px;
    border-left: 4px solid #4b525e;
}

.power:hover {
    border-color: var(--brand);
}

.panel {
    display: flex;
    flex-direction: column;
    grid-area: panel;
    gap: 14px;
    height: calc(100dvh - 40px);
}

.panel-body {
    display: grid;
    gap: 14px;
    overflow-y: auto;
    scrollbar-color: var(--line) transparent;
    scrollbar-width: thin;
}

.tabs {
    display: flex;
    padding: 4px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);

    button {
        position: relative;
        flex: 1;
        height: 34px;
        border-radius: 10px;
        color: var(--quiet);
        font: 13px var(--strong);
    }

    button:hover {
        color: var(--text);
    }

    button[aria-selected='true'] {
        background: color-mix(in srgb, var(--brand) 12%, transparent);
        color: var(--brand);
    }

    i {
        position: absolute;
        top: 5px;
        right: 5px;
        width: 7px;
        height: 7px;
        border-radius: 50%;
        background: var(--alert);
    }
}

@media (width < 1120px) {
    .workbench {
        grid-template:
            'stage brand' auto 'stage guide' auto 'stage panel' auto 'stage readout' 1fr / minmax(0, 1fr)
            360px;
        padding-inline: 20px;
    }

    .panel {
        height: auto;
    }
}

@media (width < 720px) {
    .workbench {
        grid-template: 'brand' 'guide' 'stage' 'panel' 'readout' / minmax(0, 1fr);
        gap: 16px;
        padding: 16px;
    }

    .stage {
        position: relative;
        top: 0;
        height: min(800px, 88dvh);
    }

    .guide :is(h2, li[aria-current='false']),
    .guide:not(:has([aria-current='step'])) {
        display: none;
    }
}
