/* What Sidelong's native windows draw besides the Scene. */
.overlay[data-touches='passes'],
.overlay svg,
.overlay svg * {
    pointer-events: none;
}

/* A monitor has no backlight to turn down. This only hints at it: a phone gets far darker. */
.screen:has(.overlay[data-backlight]) {
    filter: brightness(0.6);
}

.surround {
    position: absolute;
    width: 100%;
    pointer-events: auto;
    touch-action: none;
}

.control-window {
    position: absolute;
    overflow: clip;
    color: #eef0f3;
    pointer-events: auto;
    touch-action: none;

    button {
        border-radius: 24px;
        outline-offset: -3px;
    }

    button[aria-disabled='false']:active {
        background: #80808040;
    }

    [aria-pressed='true'] {
        color: #66a3ff;
    }

    [aria-disabled='true'] {
        opacity: 0.38;
        cursor: default;
    }
}

.handle,
.quick-controls {
    border-radius: 24px;
    background: #171a1f;
    box-shadow: inset 0 0 0 1px #59626f;
}

.handle {
    display: flex;

    button:not(.reader-only) {
        display: grid;
        flex: 1;
        place-items: center;
    }

    .grip {
        cursor: grab;
    }

    &:has(.reader-only:focus-visible) {
        outline: 2px solid #66a3ff;
    }
}

.quick-controls {
    display: grid;
    grid-template-rows: 28px 1fr;
    padding: 6px;

    p {
        align-self: center;
        color: #98a0ac;
        font-size: 13px;
        text-align: center;
    }

    b {
        color: #eef0f3;
        font: 13px var(--strong);
        font-variant-numeric: tabular-nums;
    }

    div {
        display: flex;
    }

    button {
        display: grid;
        flex: 1;
        place-content: center;
        justify-items: center;
        gap: 4px;
        font-size: 12px;
    }
}

.way-out {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    border-radius: 24px;
    background: #eef0f3;
    color: #171a1f;
    font: 15px var(--strong);

    &:active {
        background: #d2d4d6;
    }
}

.edge-tab {
    &::before {
        position: absolute;
        inset: 2px 2px 2px auto;
        width: 6px;
        border-radius: 3px;
        background: #98a0ac;
        box-shadow: inset 0 0 0 1px #171a1f;
        content: '';
    }

    &[data-edge='left']::before {
        left: 2px;
    }

    &:active::before {
        background: #66a3ff;
    }
}

.panic {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 24px;
    touch-action: none;
}

.hint {
    color: #fff;
    font-size: 18px;
    text-align: center;
    white-space: pre-line;
}

.crash {
    width: 100%;
    max-width: 320px;
    padding: 22px 0 12px;
    border-radius: 28px;

    p {
        padding: 0 24px 10px;
        font-size: 20px;
    }

    button {
        display: flex;
        align-items: center;
        gap: 16px;
        width: 100%;
        height: 48px;
        padding: 0 24px;
        font-size: 15px;
    }
}
